import { INITIALS } from '@leafmark/domain/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../base/Button';
import { FilterChip } from '../base/FilterChip';
import { Row } from '../base/Row';
import { Sheet } from '../base/Sheet';

interface AlphabetButtonProps {
  initial: string | undefined;
  onChange: (initial: string | undefined) => void;
}

export function AlphabetButton({ initial, onChange }: AlphabetButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectInitial(nextInitial?: string): void {
    setIsSheetOpen(false);
    onChange(nextInitial);
  }

  return (
    <>
      <FilterChip
        role="button"
        label={initial === undefined ? 'A–Z' : `Letter ${initial}`}
        selected={initial !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Show trees by letter" onClose={() => setIsSheetOpen(false)}>
          <Row style={styles.letters}>
            {INITIALS.map((letter) => (
              <Button
                key={letter}
                label={letter}
                variant={letter === initial ? 'primary' : 'secondary'}
                compact
                onPress={() => selectInitial(letter)}
                style={styles.letter}
              />
            ))}
          </Row>
          {initial !== undefined && (
            <Button label="All letters" variant="secondary" onPress={selectInitial} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  letters: { justifyContent: 'center' },
  letter: { minWidth: 51, minHeight: 51 },
});
