import { getEquivalentPart, type Species } from '@leafmark/domain/catalogue';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { Pressable } from '../base/Pressable';
import { StatusChip } from '../base/StatusChip';
import { Text } from '../base/Text';
import { PoisonMark } from './PoisonMark';
import { SpeciesImage } from './SpeciesImage';
import type { SpeciesRow } from './SpeciesRow';

interface SpeciesTileProps {
  species: Species;
  badge?: string;
  onSelect: (speciesId: string) => void;
  /** A picture that fills a square. */
  children: ReactNode;
}

export function SpeciesTile({ species, badge, onSelect, children }: SpeciesTileProps) {
  return (
    <Pressable
      role="button"
      testID="species-tile"
      onPress={() => onSelect(species.id)}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <View style={styles.picture}>{children}</View>
      <Text variant="chip" color="heading" centered maxFontSizeMultiplier={1.4}>
        {species.commonName}
      </Text>
      <View style={styles.mark}>
        <PoisonMark speciesId={species.id} compact />
      </View>
      {badge !== undefined && (
        <View style={styles.badge}>
          <StatusChip label={badge} tone="success" />
        </View>
      )}
    </Pressable>
  );
}

export const PlateTile = memo(function PlateTile({
  part = 'leaf',
  ...tileProps
}: ComponentProps<typeof SpeciesRow>) {
  const { species } = tileProps;
  return (
    <SpeciesTile {...tileProps}>
      <SpeciesImage
        speciesId={species.id}
        part={getEquivalentPart(species, part)}
        style={StyleSheet.absoluteFill}
      />
    </SpeciesTile>
  );
});

const styles = StyleSheet.create({
  tile: { ...surfaces.outlined, flexGrow: 1, gap: spacing.xs, padding: spacing.xs, borderRadius: radii.lg },
  pressed: { backgroundColor: colors.track },
  picture: { aspectRatio: 1 },
  mark: { flexDirection: 'row', justifyContent: 'center' },
  badge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
