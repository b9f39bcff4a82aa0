import { getSpecies, isPoisonous } from '@leafmark/domain/catalogue';
import { replaceSpecies, type Pair } from '@leafmark/domain/compare';
import { getGuideEntry } from '@leafmark/domain/guide';
import type { Candidate } from '@leafmark/domain/recognition';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { SpringPressable } from '../base/SpringPressable';
import { Text } from '../base/Text';
import { SpeciesPickerSheet } from '../find/SpeciesPickerSheet';
import { PoisonMark } from '../guide/PoisonMark';
import { Columns, type ColumnIndex } from './Columns';

function getSuggestions(keptId: string, candidates: readonly Candidate[]): Map<string, string> {
  const badges = new Map(candidates.map(({ speciesId }) => [speciesId, 'Suggested']));
  for (const { speciesId } of getGuideEntry(keptId).lookAlikes)
    if (!badges.has(speciesId)) badges.set(speciesId, 'Look-alike');
  badges.delete(keptId);
  return badges;
}

interface SpeciesSelectorsProps {
  speciesIds: Pair<string>;
  /** The recogniser's candidates, which the picker lists first. */
  candidates?: readonly Candidate[];
  onChange: (speciesIds: Pair<string>) => void;
}

/** The column headings. Each opens a picker that replaces its species. */
export function SpeciesSelectors({ speciesIds, candidates = [], onChange }: SpeciesSelectorsProps) {
  const [openIndex, setOpenIndex] = useState<ColumnIndex>();
  return (
    <>
      <Columns
        renderColumn={(index) => {
          const { commonName } = getSpecies(speciesIds[index]);
          return (
            <SpringPressable
              aria-label={`${commonName}, change this tree`}
              onPress={() => setOpenIndex(index)}
              style={styles.selector}
            >
              <Text variant="button" color="onDark" centered maxFontSizeMultiplier={1.4} style={styles.name}>
                {commonName}
              </Text>
              <Icon name="chevron-down" size={18} color={colors.onDark} />
            </SpringPressable>
          );
        }}
      />
      {speciesIds.map(getSpecies).some(isPoisonous) && (
        <Columns
          renderColumn={(index) => (
            <View style={styles.mark}>
              <PoisonMark speciesId={speciesIds[index]} />
            </View>
          )}
        />
      )}
      {openIndex !== undefined && (
        <SpeciesPickerSheet
          title="Choose a tree"
          badges={getSuggestions(speciesIds[openIndex === 0 ? 1 : 0], candidates)}
          onSelect={(speciesId) => speciesId && onChange(replaceSpecies(speciesIds, openIndex, speciesId))}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryDark,
  },
  mark: { flexDirection: 'row', justifyContent: 'center' },
  name: { flexShrink: 1 },
});
