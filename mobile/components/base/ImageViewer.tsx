import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, sizes, spacing } from '../../styles/tokens';
import { GlassCard } from './GlassCard';
import { IconButton } from './IconButton';
import { SecondTapBlocker } from './SecondTapBlocker';
import { Text } from './Text';

const MAX_SCALE = 4;
/** Keeps the caption off the bottom of the image, where a plate has its scale bar. */
const CAPTION_HEIGHT = 124;

interface ImageViewerProps {
  source: ImageProps['source'];
  title: string;
  onClose: () => void;
  /** The caption under the title. */
  children?: ReactNode;
}

/** Full-screen pinch and double-tap zoom, open while it is mounted. */
export function ImageViewer({ source, title, onClose, children }: ImageViewerProps) {
  const { width, height } = useWindowDimensions();
  const { headerTop, tabBarBottom, contentWidth } = useScreenLayout(sizes.sheetWidth);
  const paddingBottom = children ? tabBarBottom + CAPTION_HEIGHT : 0;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.viewer, { paddingBottom }]}>
        <ResumableZoom maxScale={MAX_SCALE}>
          <Image
            testID="zoomed-image"
            source={source}
            cachePolicy="memory"
            accessibilityLabel={title}
            contentFit="contain"
            allowDownscaling={false}
            draggable={false}
            style={{ width, height: height - paddingBottom }}
          />
        </ResumableZoom>
        <IconButton
          icon="close"
          label="Close"
          variant="glass"
          onPress={onClose}
          style={[styles.closeButton, { top: headerTop }]}
        />
        <GlassCard style={[styles.caption, { bottom: tabBarBottom, width: contentWidth }]}>
          <Text variant="rowTitle">{title}</Text>
          {children}
        </GlassCard>
      </GestureHandlerRootView>
      <SecondTapBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.paper },
  closeButton: { position: 'absolute', right: spacing.md },
  caption: { position: 'absolute', alignSelf: 'center', gap: spacing.xs },
});
