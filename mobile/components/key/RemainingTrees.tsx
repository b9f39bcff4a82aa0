import type { KeyState } from '@leafmark/domain/key';
import { formatCount } from '@leafmark/domain/text';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { breakpoints, colors, radii, sizes, spacing } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';
import { SpeciesImage } from '../guide/SpeciesImage';
import { SpeciesList } from '../guide/SpeciesList';

interface RemainingTreesProps {
  state: KeyState;
  onOpenSpecies: (speciesId: string) => void;
}

export function RemainingTrees({ state: { remaining, isExact }, onOpenSpecies }: RemainingTreesProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const thumbnailCount = width / fontScale < breakpoints.regular ? 3 : 4;
  const title = `${formatCount(remaining.length, 'tree')} ${isExact ? 'left' : 'close'}`;

  function openSpecies(speciesId: string): void {
    setIsListOpen(false);
    onOpenSpecies(speciesId);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}, show the list`}
        onPress={() => setIsListOpen(true)}
        style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
      >
        <Text variant="button" color="heading" style={styles.count}>
          {title}
        </Text>
        {remaining.slice(0, thumbnailCount).map(({ species }) => (
          <SpeciesImage key={species.id} speciesId={species.id} style={styles.thumbnail} />
        ))}
        <Icon name="chevron-up" />
      </Pressable>
      {isListOpen && (
        <Sheet title={title} layout="list" onClose={() => setIsListOpen(false)}>
          <SpeciesList
            species={remaining.map(({ species }) => species)}
            onSelect={openSpecies}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pressed: { opacity: 0.6 },
  count: { flex: 1, paddingLeft: spacing.xs },
  thumbnail: {
    width: 46,
    height: 46,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  list: { paddingBottom: spacing.md },
});
