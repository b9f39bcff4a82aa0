import { getSpecies } from '@leafmark/domain/catalogue';
import { searchSpecies } from '@leafmark/domain/search';
import { useCallback, useState } from 'react';
import { Button } from '../base/Button';
import { SearchField } from '../base/SearchField';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';
import { SpeciesList } from '../guide/SpeciesList';
import { OtherNameForm } from './OtherNameForm';

interface SpeciesPickerSheetProps {
  title: string;
  /** Badge text by species id. These species come first, in this order, until the user searches. */
  badges: ReadonlyMap<string, string | undefined>;
  isLimitedToBadges?: boolean;
  /** Labels a button that selects `undefined`. */
  clearLabel?: string;
  onSelect: (speciesId: string | undefined) => void;
  /** The initial text for `onTypeName`. */
  typedName?: string;
  /** Lets the user name a tree outside the guide. */
  onTypeName?: (name: string) => void;
  /** Also called after `onSelect` and `onTypeName`. */
  onClose: () => void;
}

export function SpeciesPickerSheet({
  title,
  badges,
  isLimitedToBadges,
  clearLabel,
  onSelect,
  typedName = '',
  onTypeName,
  onClose,
}: SpeciesPickerSheetProps) {
  const [query, setQuery] = useState('');
  const [isTypingName, setIsTypingName] = useState(false);
  const matches = searchSpecies(query).filter(({ id }) => !isLimitedToBadges || badges.has(id));
  const suggestions = query === '' ? [...badges.keys()].map(getSpecies) : [];
  const selectSpecies = useCallback(
    (speciesId?: string) => {
      onSelect(speciesId);
      onClose();
    },
    [onSelect, onClose],
  );

  if (isTypingName) {
    return (
      <Sheet title="Type a name" onClose={onClose}>
        <OtherNameForm
          initialName={query.trim().replace(/^./, (letter) => letter.toUpperCase()) || typedName}
          onSubmit={(name) => {
            onTypeName?.(name);
            onClose();
          }}
          onSelectSpecies={selectSpecies}
          onCancel={() => setIsTypingName(false)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} layout="fullHeightList" onClose={onClose}>
      <SearchField label="Search trees" value={query} onChangeText={setQuery} />
      {clearLabel !== undefined && query === '' && (
        <Button label={clearLabel} variant="secondary" compact onPress={selectSpecies} />
      )}
      {onTypeName && (
        <Button
          label="Not listed? Type a name"
          icon="pencil-outline"
          variant="secondary"
          compact
          onPress={() => setIsTypingName(true)}
        />
      )}
      <SpeciesList
        species={[...new Set([...suggestions, ...matches])]}
        getBadge={(speciesId) => badges.get(speciesId)}
        onSelect={selectSpecies}
        ListEmptyComponent={
          <Text color="textMuted" centered>
            No trees match. Try another name.
          </Text>
        }
      />
    </Sheet>
  );
}
