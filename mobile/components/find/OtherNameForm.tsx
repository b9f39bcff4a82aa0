import { SPECIES } from '@leafmark/domain/catalogue';
import { validateFindEdit } from '@leafmark/domain/finds';
import { splitSearchWords } from '@leafmark/domain/text';
import { useState } from 'react';
import { Button } from '../base/Button';
import { TextField } from '../base/TextField';

const toNameKey = (name: string) => splitSearchWords(name).join(' ');

interface OtherNameFormProps {
  initialName: string;
  onSubmit: (name: string) => void;
  /** Called instead of `onSubmit` if the name is that of a species in the guide. */
  onSelectSpecies: (speciesId: string) => void;
  onCancel: () => void;
}

export function OtherNameForm({ initialName, onSubmit, onSelectSpecies, onCancel }: OtherNameFormProps) {
  const [name, setName] = useState(initialName);
  const error = validateFindEdit({ otherName: name }).otherName;
  const isValid = error === undefined && name.trim() !== '';

  function submitName(): void {
    if (!isValid) return;
    const species = SPECIES.find(({ commonName, scientificName }) =>
      [commonName, scientificName].map(toNameKey).includes(toNameKey(name)),
    );
    if (species) onSelectSpecies(species.id);
    else onSubmit(name);
  }

  return (
    <>
      <TextField
        label="Name of the tree"
        placeholder="Wollemi pine, or Sorbus sp."
        hint="A tree that isn’t in the guide, or just its genus. It goes in your exports, but isn’t shared for science."
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={submitName}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button label="Use this name" icon="check" disabled={!isValid} onPress={submitName} />
      <Button label="Back to the list" variant="plain" compact onPress={onCancel} />
    </>
  );
}
