import { getSpecies } from '@leafmark/domain/catalogue';
import { getGuideEntry } from '@leafmark/domain/guide';
import type { Candidate } from '@leafmark/domain/recognition';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { ProgressBar } from '../base/ProgressBar';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { SpeciesImage } from '../guide/SpeciesImage';

interface CandidateCardProps {
  candidate: Candidate;
  isBestMatch: boolean;
  onOpen: () => void;
  onCompare?: () => void;
  onConfirm: () => void;
}

export function CandidateCard({
  candidate: { speciesId, score },
  isBestMatch,
  onOpen,
  onCompare,
  onConfirm,
}: CandidateCardProps) {
  const { commonName, scientificName } = getSpecies(speciesId);
  const percentage = `${Math.round(score * 100)}%`;

  return (
    <View testID="candidate" style={[styles.card, isBestMatch && styles.bestMatch]}>
      <Pressable
        role="button"
        aria-label={`${commonName}, ${scientificName}, ${percentage} match`}
        accessibilityHint="Opens this tree in the guide"
        onPress={onOpen}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <SpeciesImage speciesId={speciesId} style={styles.thumbnail} />
        <View style={styles.fill}>
          <Text variant="rowTitle">{commonName}</Text>
          <Text variant="scientific">{scientificName}</Text>
          <View style={styles.score}>
            <View style={styles.fill}>
              <ProgressBar fraction={score} />
            </View>
            <Text variant="button">{percentage}</Text>
          </View>
        </View>
        <Icon name="chevron-right" color={colors.eyebrow} />
      </Pressable>
      <Text variant="caption">{getGuideEntry(speciesId).fieldMarks[0]}</Text>
      <Row>
        {onCompare && (
          <Button
            label="Compare"
            accessibilityLabel={`Compare ${commonName}`}
            variant="secondary"
            compact
            onPress={onCompare}
            style={styles.action}
          />
        )}
        <Button
          label="This is it"
          accessibilityLabel={`This is it: ${commonName}`}
          icon="check"
          variant={isBestMatch ? 'primary' : 'secondary'}
          compact
          onPress={onConfirm}
          style={styles.action}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.outlined, gap: spacing.sm, padding: spacing.ms, borderRadius: radii.card },
  bestMatch: { borderColor: colors.primary },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  pressed: { opacity: 0.6 },
  thumbnail: { width: 88, height: 88 },
  fill: { flex: 1 },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
