import { getSpecies, SPECIES } from '@leafmark/domain/catalogue';
import type { Find, FindEdit } from '@leafmark/domain/finds';
import { formatScore } from '@leafmark/domain/recognition';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectCandidates, selectFindById, selectFindCountsBySpecies } from '../../store';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Row } from '../base/Row';
import { StatusChip } from '../base/StatusChip';
import { Text } from '../base/Text';
import { PoisonMark } from '../guide/PoisonMark';
import { SpeciesImage } from '../guide/SpeciesImage';
import { DateEditorSheet } from './DateEditorSheet';
import { FindFacts } from './FindFacts';
import { getFindTitle } from './labels';
import { SpeciesPickerSheet } from './SpeciesPickerSheet';

function formatMatch(score: number | undefined): string | undefined {
  return score === undefined ? undefined : `${formatScore(score)} match`;
}

/** Shown on the only Find of a species, once that species is saved. */
function FirstFindChip({ findId, speciesId }: { findId: string; speciesId: string }) {
  const speciesCount = useAppSelector((state) => {
    const counts = selectFindCountsBySpecies(state);
    const isFirst = selectFindById(state, findId)?.speciesId === speciesId && counts.get(speciesId) === 1;
    return isFirst ? counts.size : undefined;
  });
  if (speciesCount === undefined) return null;
  return <StatusChip label={`New to you! ${speciesCount} of ${SPECIES.length}`} tone="warning" />;
}

interface FindSummaryProps {
  find: Find;
  onEdit: (edit: FindEdit) => void;
}

export const FindSummary = memo(function FindSummary({ find, onEdit }: FindSummaryProps) {
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isDateEditorOpen, setIsDateEditorOpen] = useState(false);
  const species = find.speciesId === undefined ? undefined : getSpecies(find.speciesId);
  const candidates = useAppSelector((state) => selectCandidates(state, find.id));
  const matchLabel = formatMatch(find.confidence || undefined);

  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="eyebrow">
            {species?.family ?? (find.otherName === undefined ? 'Not named yet' : 'Named by you')}
          </Text>
          <Text role="heading" aria-level={2} variant="panelTitle">
            {getFindTitle(find)}
          </Text>
          {species && <Text variant="scientific">{species.scientificName}</Text>}
          <Row style={styles.chips}>
            <PoisonMark speciesId={find.speciesId} />
            {species && <FirstFindChip findId={find.id} speciesId={species.id} />}
            {matchLabel !== undefined && <StatusChip label={matchLabel} tone="success" />}
          </Row>
        </View>
        {species && find.photoLocalUri !== undefined && (
          <SpeciesImage speciesId={species.id} style={styles.plate} />
        )}
      </View>
      <FindFacts find={find} onEditDate={() => setIsDateEditorOpen(true)} />
      <Row>
        {species && (
          <Button
            label="About this tree"
            variant="secondary"
            compact
            onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
            style={styles.action}
          />
        )}
        <Button
          label={(species ?? find.otherName) ? 'Change species' : 'Choose species'}
          variant="secondary"
          compact
          onPress={() => setIsPickerOpen(true)}
          style={styles.action}
        />
      </Row>
      {isDateEditorOpen && (
        <DateEditorSheet
          find={find}
          onConfirm={(date) => onEdit({ date })}
          onClose={() => setIsDateEditorOpen(false)}
        />
      )}
      {isPickerOpen && (
        <SpeciesPickerSheet
          title="Choose a species"
          badges={new Map(candidates.map(({ speciesId, score }) => [speciesId, formatMatch(score)]))}
          clearLabel={
            find.status === 'unidentified' && find.otherName === undefined
              ? undefined
              : 'Mark as unidentified'
          }
          onSelect={(speciesId) => onEdit({ speciesId: speciesId ?? null, otherName: '' })}
          typedName={find.otherName}
          onTypeName={(otherName) => onEdit({ speciesId: null, otherName })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    ...surfaces.outlined,
    backgroundColor: colors.panel,
    gap: spacing.ms,
    padding: spacing.md,
    borderRadius: radii.panel,
  },
  heading: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.ms,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  names: { flex: 1 },
  chips: { gap: spacing.xs, marginTop: spacing.sm },
  plate: { width: 64, height: 64 },
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
