import { getSavedTextLength, type Find, type FindEditErrors } from '@leafmark/domain/finds';
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '@leafmark/domain/limits';
import type { Doubt } from '@leafmark/domain/observation';
import { useState } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { showToast } from '../../hooks/showToast';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFindDraft } from '../../hooks/useFindDraft';
import { useGoBack } from '../../hooks/useGoBack';
import { useAppDispatch } from '../../hooks/useStore';
import { listAddedDoubts } from '../../store';
import { BelowFold } from '../base/BelowFold';
import { Button } from '../base/Button';
import { ConfirmSheet } from '../base/ConfirmSheet';
import { Row } from '../base/Row';
import { ScrollScreen } from '../base/ScrollScreen';
import { TextField } from '../base/TextField';
import { DoubtfulEditSheet, DoubtNotice } from '../sharing/DoubtPrompts';
import { NearbyTreeNotice } from '../tree/NearbyTreeNotice';
import { SimilarTreeButton } from '../tree/SimilarTreeButton';
import { TreeDetailsSection } from '../tree/TreeDetailsSection';
import { VisitAgainButton } from '../tree/VisitAgainButton';
import { VisitsSection } from '../tree/VisitsSection';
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
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { texts, preview, choices, errors, isDirty, updateDraft, saveDraft } = useFindDraft(find);
  const { label, notes } = texts;
  const discardPrompt = useDiscardPrompt(isDirty && !isDeleting);
  const { runAction } = useExclusiveAction();
  const [isRefused, setIsRefused] = useState(false);
  const [addedDoubts, setAddedDoubts] = useState<Doubt[]>([]);
  const [inputsByField] = useState(() => new Map<string, TextInput | null>());
  const getInputRef = (field: keyof FindEditErrors) => (input: TextInput | null) => {
    inputsByField.set(field, input);
  };
  const [invalidField] = Object.keys(errors);
  if (isRefused && invalidField === undefined) setIsRefused(false);

  /** `shared` is the answer to `addedDoubts`. */
  async function saveEdits(shared?: boolean): Promise<void> {
    setIsRefused(invalidField !== undefined);
    if (invalidField !== undefined) inputsByField.get(invalidField)?.focus();
    const needsCheck = shared === undefined && invalidField === undefined && preview !== find;
    const doubts = needsCheck ? dispatch(listAddedDoubts(preview)) : [];
    setAddedDoubts(doubts);
    if (doubts.length > 0) return;
    // Rejects an invalid draft, which also reports an error that the keyboard may be covering.
    await saveDraft({ shared });
    Keyboard.dismiss();
    showToast('success', 'Changes saved');
  }

  const footer = isDirty ? (
    <Button label="Save" icon="check" compact onPress={() => runAction(saveEdits)} />
  ) : (
    <Row>
      {(find.speciesId ?? find.otherName) !== undefined && <SimilarTreeButton find={find} />}
      <Button label="Done" compact onPress={goBack} style={styles.doneButton} />
    </Row>
  );

  return (
    <ScrollScreen title="Your find" footer={footer}>
      <FindPicture find={preview} />
      <IdentificationNotice find={preview} />
      <DoubtNotice findId={find.id} onShare={() => saveDraft({ shared: true })} />
      <NearbyTreeNotice find={find} />
      <FindSummary find={preview} onEdit={updateDraft} />
      <TextField
        ref={getInputRef('label')}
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
          ref={getInputRef('notes')}
          label="Notes"
          placeholder="Wildlife, history, how to find it again…"
          multiline
          value={notes}
          counter={`${getSavedTextLength(notes)}/${MAX_NOTES_LENGTH}`}
          error={errors.notes}
          onChangeText={(text) => updateDraft({ notes: text })}
        />
        <DisplacedNotes find={find} />
        <TreeDetailsSection
          texts={texts}
          choices={choices}
          errors={errors}
          isRefused={isRefused}
          // A new visit, or the next tree of a survey, is about to be measured.
          isInitiallyExpanded={
            find.treeId !== undefined && !find.history?.treeId && find.girthCm === undefined
          }
          onEdit={updateDraft}
          getInputRef={getInputRef}
        />
        <VisitsSection find={find} />
        {find.status !== 'pending' && <VisitAgainButton findId={find.id} saveDraft={saveDraft} />}
        <PinSection find={preview} onEdit={updateDraft} />
        <SharingSection find={find} onShare={(shared) => saveDraft({ shared })} />
        <Button
          label="Delete find"
          icon="trash-can-outline"
          variant="destructive"
          compact
          disabled={isDeleting}
          onPress={onDelete}
        />
      </BelowFold>
      {addedDoubts.length > 0 && (
        <DoubtfulEditSheet
          doubts={addedDoubts}
          onAnswer={(shared) => runAction(() => saveEdits(shared))}
          onClose={() => setAddedDoubts([])}
        />
      )}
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

const styles = StyleSheet.create({ doneButton: { flexGrow: 1 } });
