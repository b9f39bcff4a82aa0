import type { SpeciesPart } from '@leafmark/domain/catalogue';
import { getGuideEntry } from '@leafmark/domain/guide';
import { describeAnswer, getForms, type KeyMatch, type KeyPart, type KeyState } from '@leafmark/domain/key';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/tokens';
import { EmptyState } from '../base/EmptyState';
import { Notice } from '../base/Notice';
import { Text } from '../base/Text';
import { MatchCard } from '../identify/MatchCard';

const GUIDE_PARTS: Record<KeyPart, SpeciesPart[]> = {
  leaf: [],
  twig: ['petiole'],
  flower: ['flower'],
  fruit: ['fruit', 'cone'],
  bark: ['bark'],
};

/** Returns the guide's note on `part`, or else the first field mark, which is about foliage. */
function describePart(speciesId: string, part: KeyPart): string | undefined {
  const { partNotes, fieldMarks } = getGuideEntry(speciesId);
  return GUIDE_PARTS[part].map((guidePart) => partNotes[guidePart]).find(Boolean) ?? fieldMarks[0];
}

function describeConflicts({ species, conflicts }: KeyMatch): string {
  const usualForms = conflicts.flatMap((questionId) =>
    getForms(species.id, questionId)
      .slice(0, 1)
      .map((answerId) => describeAnswer(questionId, answerId)),
  );
  if (conflicts.length === 0) return 'Close to all your answers.';
  return `${['Differs from your answers', ...usualForms].join('. ')}.`;
}

interface KeyResultProps {
  state: KeyState;
  /** The part that the user started with. */
  part: KeyPart;
  findId?: string;
  onOpenSpecies: (speciesId: string) => void;
  /** Ways to refine the result, shown under the shortlist. */
  children: ReactNode;
}

export function KeyResult({
  state: { shortlist, alternatives, isExact },
  part,
  findId,
  onOpenSpecies,
  children,
}: KeyResultProps) {
  const navigation = useNavigation();
  const heading =
    ['Not enough to go on', 'Best match'][shortlist.length] ?? `${shortlist.length} best matches`;
  const rankedIds = [...shortlist, ...alternatives].map(({ species }) => species.id);
  useAnnouncement(heading);

  function renderMatch({ species }: KeyMatch, note: string | undefined) {
    const secondSpeciesId = rankedIds.find((id) => id !== species.id)!;
    return (
      <MatchCard
        testID="key-match"
        key={species.id}
        species={species}
        note={note}
        isBestMatch={species.id === rankedIds[0]}
        findId={findId}
        onOpen={() => onOpenSpecies(species.id)}
        onCompare={() =>
          navigation.navigate('Compare', {
            firstSpeciesId: species.id,
            secondSpeciesId,
            ...(findId && { findId }),
          })
        }
      />
    );
  }

  if (shortlist.length === 0) {
    return (
      <>
        <EmptyState
          icon="help-circle-outline"
          title={heading}
          message="Too many trees still fit. Another part of the same tree should narrow them down."
        />
        {children}
      </>
    );
  }

  return (
    <>
      {!isExact && (
        <Notice
          tone="warning"
          title="No tree fits every answer"
          message="These come closest. Check your answers on another branch. The tree may also be one that isn’t in the guide."
        />
      )}
      <View testID="key-shortlist" style={styles.group}>
        <Text role="heading" aria-level={2} variant="subtitle">
          {heading}
        </Text>
        {shortlist.map((match) =>
          renderMatch(
            match,
            match.conflicts.length === 0 ? describePart(match.species.id, part) : describeConflicts(match),
          ),
        )}
      </View>
      {children}
      <View testID="key-alternatives" style={styles.group}>
        <Text role="heading" aria-level={2} variant="subtitle">
          Also possible
        </Text>
        {alternatives.map((match) => renderMatch(match, describeConflicts(match)))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
