import type { Species } from '@leafmark/domain/catalogue';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { PoisonMark } from '../guide/PoisonMark';
import { SpeciesImage } from '../guide/SpeciesImage';
import { ChooseSpeciesButton } from './ChooseSpeciesButton';

export interface MatchCardProps {
  species: Species;
  note?: string;
  isBestMatch: boolean;
  findId?: string;
  onOpen: () => void;
  onCompare?: () => void;
  accessibilityLabel?: string;
  testID: string;
  /** Shown under the names. */
  children?: ReactNode;
}

export function MatchCard({
  species,
  note,
  isBestMatch,
  findId,
  onOpen,
  onCompare,
  accessibilityLabel,
  testID,
  children,
}: MatchCardProps) {
  return (
    <View testID={testID} style={[styles.card, isBestMatch && styles.bestMatch]}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityHint="Opens this tree in the guide"
        onPress={onOpen}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <SpeciesImage speciesId={species.id} style={styles.thumbnail} />
        <View style={styles.text}>
          <Text variant="rowTitle">{species.commonName}</Text>
          <Text variant="scientific">{species.scientificName}</Text>
          <PoisonMark speciesId={species.id} />
          {children}
        </View>
        <Icon name="chevron-right" color={colors.eyebrow} />
      </Pressable>
      <Text variant="caption">{note}</Text>
      <Row>
        {onCompare && (
          <Button
            label="Compare"
            accessibilityLabel={`Compare ${species.commonName}`}
            variant="secondary"
            compact
            onPress={onCompare}
            style={styles.action}
          />
        )}
        {findId !== undefined && (
          <ChooseSpeciesButton
            findId={findId}
            speciesId={species.id}
            variant={isBestMatch ? 'primary' : 'secondary'}
            style={styles.action}
          />
        )}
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
  text: { flex: 1, gap: 2 },
  action: { flexGrow: 1 },
});
