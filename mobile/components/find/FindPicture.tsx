import type { Find } from '@leafmark/domain/finds';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { ConfirmSheet } from '../base/ConfirmSheet';
import { IconButton } from '../base/IconButton';
import { StatusChip } from '../base/StatusChip';
import { SpeciesImage } from '../guide/SpeciesImage';
import { PhotoHero } from '../identify/PhotoHero';

const WINDOW_HEIGHT_RATIO = 0.32;

/** The user's photo or, for a Find added by hand, the guide's picture. */
export const FindPicture = memo(function FindPicture({ find }: { find: Find }) {
  const navigation = useNavigation();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const [isConfirming, setIsConfirming] = useState(false);

  function openCamera(): void {
    setIsConfirming(false);
    navigation.navigate('FindPhoto', { findId: find.id });
  }

  if (find.photoLocalUri !== undefined) {
    return (
      <View>
        <PhotoHero find={find} height={height} />
        <IconButton
          icon="camera-retake-outline"
          label="Replace photo"
          variant="glass"
          onPress={() => setIsConfirming(true)}
          style={styles.replaceButton}
        />
        {isConfirming && (
          <ConfirmSheet
            title="Replace this photo?"
            message="It’s deleted once you take or choose a new one. To keep both, use “Visit again”."
            confirmLabel="Replace it"
            cancelLabel="Keep this photo"
            onConfirm={openCamera}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </View>
    );
  }

  const addButton = (
    <Button label="Add a photo" icon="camera-outline" variant="secondary" compact onPress={openCamera} />
  );
  if (find.speciesId === undefined) return addButton;
  return (
    <View style={styles.frame}>
      <SpeciesImage speciesId={find.speciesId} size="full" style={{ height }} />
      <View style={styles.label}>
        <StatusChip label="Guide picture" tone="neutral" />
      </View>
      <View style={styles.addButton}>{addButton}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    ...surfaces.outlined,
    backgroundColor: colors.paper,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  label: { position: 'absolute', top: spacing.ms, left: spacing.ms },
  addButton: { position: 'absolute', right: spacing.ms, bottom: spacing.ms },
  replaceButton: { position: 'absolute', top: spacing.ms, right: spacing.ms },
});
