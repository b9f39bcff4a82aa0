import { getSpecies, isPoisonous } from '@leafmark/domain/catalogue';
import { getGuideEntry } from '@leafmark/domain/guide';
import { formatScore, type Candidate } from '@leafmark/domain/recognition';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { ProgressBar } from '../base/ProgressBar';
import { Text } from '../base/Text';
import { MatchCard, type MatchCardProps } from './MatchCard';

interface CandidateCardProps extends Pick<MatchCardProps, 'isBestMatch' | 'findId' | 'onOpen' | 'onCompare'> {
  candidate: Candidate;
}

export function CandidateCard({ candidate: { speciesId, score }, ...cardProps }: CandidateCardProps) {
  const species = getSpecies(speciesId);
  const percentage = formatScore(score);
  return (
    <MatchCard
      {...cardProps}
      testID="candidate"
      species={species}
      note={getGuideEntry(speciesId).fieldMarks[0]}
      accessibilityLabel={`${species.commonName}, ${species.scientificName}, ${percentage} match${isPoisonous(species) ? ', poisonous' : ''}`}
    >
      <View style={styles.score}>
        <View style={styles.bar}>
          <ProgressBar fraction={score} />
        </View>
        <Text variant="button">{percentage}</Text>
      </View>
    </MatchCard>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  bar: { flex: 1 },
});
