import { filterFindsBySpecies } from '@leafmark/domain/finds';
import { useMemo, useState } from 'react';
import { useFindsWhileFocused } from '../../hooks/useFindsWhileFocused';
import { useOpenFind } from '../../hooks/useOpenFind';
import { Button } from '../base/Button';
import { InfoSection } from '../base/InfoSection';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';
import { FindListSheet } from './FindListSheet';
import { FindRow } from './FindRow';

const PREVIEW_COUNT = 3;

/** The user's newest Finds of a species. The rest open in a virtualized list. */
export function SpeciesFinds({ speciesId }: { speciesId: string }) {
  const allFinds = useFindsWhileFocused();
  const finds = useMemo(() => filterFindsBySpecies(allFinds, speciesId), [allFinds, speciesId]);
  const openFind = useOpenFind();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <InfoSection title="Your finds" icon="leaf-circle-outline">
      {finds.length === 0 && <Text variant="note">You haven’t found this tree yet.</Text>}
      {finds.slice(0, PREVIEW_COUNT).map((find) => (
        <FindRow key={find.id} find={find} onOpen={openFind} />
      ))}
      {finds.length > PREVIEW_COUNT && (
        <Button
          label={`See all ${formatFindCount(finds.length)}`}
          variant="secondary"
          compact
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && <FindListSheet title="Your finds" finds={finds} onClose={() => setIsListOpen(false)} />}
    </InfoSection>
  );
}
