import type { Find } from '@leafmark/domain/finds';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFindPhotoUri } from '../../hooks/useFindPhotoUri';
import { radii, surfaces } from '../../styles/tokens';
import { ImageLabel } from '../base/ImageLabel';
import { ImageViewer } from '../base/ImageViewer';
import { Pressable } from '../base/Pressable';

/** A Find's whole photo over a blurred copy of itself. A tap opens it full screen. */
export function PhotoHero({ find, height }: { find: Find; height: number }) {
  const uri = useFindPhotoUri(find, 'full');
  const thumbnailUri = useFindPhotoUri(find, 'thumbnail');
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Your photo, open full screen"
        onPress={() => setIsViewerOpen(true)}
        style={({ pressed }) => [styles.hero, { height }, pressed && styles.pressed]}
      >
        <Image
          source={thumbnailUri}
          cachePolicy="memory"
          accessibilityLabel=""
          blurRadius={30}
          style={styles.backdrop}
        />
        <Image
          source={uri}
          cachePolicy="memory"
          accessibilityLabel="Your photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <ImageLabel label="Your photo" />
      </Pressable>
      {isViewerOpen && <ImageViewer source={uri} title="Your photo" onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { ...surfaces.tinted, borderRadius: radii.panel, overflow: 'hidden' },
  pressed: { opacity: 0.8 },
  backdrop: { position: 'absolute', inset: -40, opacity: 0.55 },
});
