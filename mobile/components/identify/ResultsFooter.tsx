import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResolveFind } from '../../hooks/useResolveFind';
import { spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from '../base/Button';
import { SpeciesPickerSheet } from '../find/SpeciesPickerSheet';

const NO_BADGES = new Map<string, string>();

interface ResultsFooterProps {
  findId: string;
  /** The ways to leave a pending Find unnamed. */
  exits: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>[];
}

/** The same before and after an answer arrives, so that no button changes under a finger. */
export function ResultsFooter({ findId, exits }: ResultsFooterProps) {
  const { chooseSpecies, chooseOtherName, chooseNoMatch } = useResolveFind(findId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <View style={styles.row}>
        <Button
          label="Choose another tree"
          variant="secondary"
          compact
          onPress={() => setIsPickerOpen(true)}
          style={styles.action}
        />
        <Button
          label="None match"
          variant="secondary"
          compact
          onPress={chooseNoMatch}
          style={styles.action}
        />
      </View>
      {exits.length > 0 && (
        <View style={[styles.row, styles.exits]}>
          {exits.map((exit) => (
            <Button key={exit.label} {...exit} variant="plain" compact style={styles.action} />
          ))}
        </View>
      )}
      {isPickerOpen && (
        <SpeciesPickerSheet
          title="Choose another tree"
          badges={NO_BADGES}
          onSelect={(speciesId) => speciesId !== undefined && chooseSpecies(speciesId, 'manual')}
          onTypeName={chooseOtherName}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  exits: { marginTop: spacing.xs, marginBottom: -spacing.ms },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
