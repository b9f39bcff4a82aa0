import { getSavedTextLength, type Find } from '@leafmark/domain/finds';
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '@leafmark/domain/limits';
import { useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { showToast } from '../../hooks/showToast';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFindDraft } from '../../hooks/useFindDraft';
import { useGoBack } from '../../hooks/useGoBack';
import { BelowFold } from '../base/BelowFold';
import { Button } from '../base/Button';
import { ConfirmSheet } from '../base/ConfirmSheet';
import { ScrollScreen } from '../base/ScrollScreen';
import { TextField } from '../base/TextField';
import { DisplacedNotes } from './DisplacedNotes';
import { FindPicture } from './FindPicture';
import { FindSummary } from './FindSummary';
import { IdentificationNotice } from './IdentificationNotice';
import { PinSection } from './PinSection';
import { SharingSection } from './SharingSection';

interface FindEditorProps {
  find: Find;
  isDeleting: boolean;
  onDelete: () => void;
}

export function FindEditor({ find, isDeleting, onDelete }: FindEditorProps) {
  const goBack = useGoBack();
  const { label, notes, preview, errors, isDirty, updateDraft, saveDraft } = useFindDraft(find);
  const discardPrompt = useDiscardPrompt(isDirty && !isDeleting);
  const { runAction } = useExclusiveAction();
  const labelRef = useRef<TextInput>(null);
  const notesRef = useRef<TextInput>(null);

  async function saveEdits(): Promise<void> {
    if (errors.label) labelRef.current?.focus();
    else if (errors.notes) notesRef.current?.focus();
    // Rejects an invalid draft, which also reports an error that the keyboard may be covering.
    await saveDraft();
    Keyboard.dismiss();
    showToast('success', 'Changes saved');
  }

  const footer = isDirty ? (
    <Button label="Save" icon="check" compact onPress={() => runAction(saveEdits)} />
  ) : (
    <Button label="Done" variant="secondary" compact onPress={goBack} />
  );

  return (
    <ScrollScreen title="Your find" footer={footer}>
      <FindPicture find={preview} />
      <IdentificationNotice find={preview} />
      <FindSummary find={preview} onEdit={updateDraft} />
      <TextField
        ref={labelRef}
        label="Label"
        placeholder="The big one by the gate"
        value={label}
        counter={`${getSavedTextLength(label)}/${MAX_LABEL_LENGTH}`}
        error={errors.label}
        onChangeText={(text) => updateDraft({ label: text })}
        enterKeyHint="done"
      />
      <BelowFold>
        <TextField
          ref={notesRef}
          label="Notes"
          placeholder="Size, health, wildlife, how to find it again…"
          multiline
          value={notes}
          counter={`${getSavedTextLength(notes)}/${MAX_NOTES_LENGTH}`}
          error={errors.notes}
          onChangeText={(text) => updateDraft({ notes: text })}
        />
        <DisplacedNotes find={find} />
        <PinSection find={preview} onEdit={updateDraft} />
        <SharingSection find={find} onShare={() => saveDraft({ shared: true })} />
        <Button
          label="Delete find"
          icon="trash-can-outline"
          variant="destructive"
          compact
          disabled={isDeleting}
          onPress={onDelete}
        />
      </BelowFold>
      {discardPrompt.isOpen && (
        <ConfirmSheet
          title="Discard your changes?"
          message="Your edits to this find haven’t been saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={discardPrompt.discardEdits}
          onCancel={discardPrompt.keepEditing}
        />
      )}
    </ScrollScreen>
  );
}
