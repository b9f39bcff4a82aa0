import type { Find } from '@leafmark/domain/finds';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { StatusChip } from '../base/StatusChip';
import { SpeciesImage } from '../guide/SpeciesImage';
import { PhotoHero } from '../identify/PhotoHero';

const WINDOW_HEIGHT_RATIO = 0.32;

/** The user's photo or, for a Find added by hand, the guide's picture. */
export const FindPicture = memo(function FindPicture({ find }: { find: Find }) {
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  if (find.photoLocalUri !== undefined) return <PhotoHero find={find} height={height} />;
  if (find.speciesId === undefined) return null;
  return (
    <View style={styles.frame}>
      <SpeciesImage speciesId={find.speciesId} size="full" style={{ height }} />
      <View style={styles.label}>
        <StatusChip label="Guide picture" tone="neutral" />
      </View>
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
});
