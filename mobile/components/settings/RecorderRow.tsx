import { getSavedTextLength, normalizeText } from '@leafmark/domain/finds';
import { MAX_NAME_LENGTH } from '@leafmark/domain/limits';
import { useState } from 'react';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeError, selectSettings, updateSettings } from '../../store';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Sheet } from '../base/Sheet';
import { SwitchRow } from '../base/SwitchRow';
import { TextField } from '../base/TextField';
import { SettingsRow } from './SettingsRow';

function RecorderSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [name, setName] = useState(settings.recorderName ?? '');
  const [isShared, setIsShared] = useState(settings.isRecorderNameShared);
  // The sheet would cover a toast.
  const [saveError, setSaveError] = useState<unknown>();
  const { runAction, isRunning } = useExclusiveAction(setSaveError);
  const isTooLong = getSavedTextLength(name) > MAX_NAME_LENGTH;

  async function saveName(): Promise<void> {
    const recorderName = normalizeText(name) || undefined;
    await dispatch(
      updateSettings({ recorderName, isRecorderNameShared: isShared && recorderName !== undefined }),
    );
    onClose();
  }

  return (
    <Sheet title="Recorder’s name" onClose={onClose}>
      <TextField
        label="Your name"
        hint="Fills the Recorder column of your exports."
        error={isTooLong ? `The name is too long. Use ${MAX_NAME_LENGTH} characters or fewer.` : undefined}
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <SwitchRow
        label="Name me on shared finds"
        description="Anyone can then see that you recorded them, with their days and places. This includes finds you’ve already shared."
        value={isShared}
        onChange={setIsShared}
      />
      {saveError !== undefined && (
        <Notice tone="error" title="That wasn’t saved" message={describeError(saveError)} />
      )}
      <Button
        label="Save"
        icon="check"
        disabled={isTooLong}
        loading={isRunning}
        onPress={() => runAction(saveName)}
      />
    </Sheet>
  );
}

export function RecorderRow() {
  const { recorderName, isRecorderNameShared } = useAppSelector(selectSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scope = isRecorderNameShared ? 'in your exports and on shared finds' : 'in your exports only';
  return (
    <>
      <SettingsRow
        icon="account-circle-outline"
        title="Recorder’s name"
        description={
          recorderName === undefined ? 'Add your name to your records' : `${recorderName}, ${scope}`
        }
        trailingIcon="chevron-right"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RecorderSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
