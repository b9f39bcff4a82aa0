import type { Find, ShareChoice } from '@leafmark/domain/finds';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { showSaveError, showToast, showUndoToast } from '../../hooks/showToast';
import { useDeleteFinds } from '../../hooks/useDeleteFinds';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { selectDisplayedShareStatus } from '../../hooks/useShareStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  checkHeldFinds,
  editFinds,
  selectAccount,
  selectRecord,
  selectSettings,
  type RootState,
} from '../../store';
import { Button } from '../base/Button';
import { ConfirmSheet } from '../base/ConfirmSheet';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';
import { DoubtSheet } from '../sharing/DoubtPrompts';
import { SharingNoticeSheet } from '../sharing/SharingNoticeSheet';
import { ExportSheet } from './ExportSheet';
import { MoveToSiteSheet } from './MoveToSiteSheet';
import { SelectionBar, type SelectionAction, type SelectionBarProps } from './SelectionBar';

/** Above this count, a five-second undo is too little protection against a stray tap. */
const MAX_UNCONFIRMED_DELETIONS = 10;

interface SelectionActionsProps extends Pick<
  SelectionBarProps,
  'isAllSelected' | 'onToggleAll' | 'onLayout'
> {
  finds: readonly Find[];
  /** Called once `finds` have been changed. */
  onFinish: () => void;
}

export function SelectionActions({ finds, onFinish, ...barProps }: SelectionActionsProps) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const deleteFinds = useDeleteFinds();
  const { hasAcceptedSharingNotice, locationPrecision } = useAppSelector(selectSettings);
  const { runAction, isRunning } = useExclusiveAction();
  const [openSheet, setOpenSheet] = useState<SelectionAction | 'notice'>();
  // `finds` can shrink meanwhile, if the filter is on sharing.
  const [question, setQuestion] = useState<{ findIds: string[]; doubtfulIds: string[] }>();
  const findIds = finds.map(({ id }) => id);
  const subject = formatFindCount(finds.length);
  const closeSheet = () => setOpenSheet(undefined);

  function closeAndRun(action: () => Promise<void>): void {
    closeSheet();
    setQuestion(undefined);
    runAction(action);
  }

  async function deleteSelection(): Promise<void> {
    // Last first, so that each batch does not mount a new screenful of rows.
    if (await deleteFinds(findIds.slice().reverse(), subject)) onFinish();
  }

  async function moveSelection(site: string): Promise<void> {
    const previousSites = new Map(finds.map((find) => [find.id, find.site ?? '']));
    await dispatch(editFinds(findIds, () => ({ site })));
    onFinish();
    showUndoToast(site === '' ? `Removed the site of ${subject}` : `Moved ${subject} to ${site}`, () => {
      dispatch(editFinds(findIds, (findId) => ({ site: previousSites.get(findId) }))).catch(showSaveError);
    });
  }

  function reportSharing(requestedIds: readonly string[]): void {
    const state = store.getState();
    const sharedCount = requestedIds.filter((findId) => selectRecord(state, findId)?.sync.shared).length;
    onFinish();
    if (sharedCount === 0)
      return showToast('success', `Sharing is off for ${formatFindCount(requestedIds.length)}`);
    const advice = selectAccount(state) ? undefined : 'Nothing is sent until you sign in, in Settings.';
    showToast('success', `Sharing is on for ${formatFindCount(sharedCount)}`, advice);
  }

  async function shareSelection(shared: ShareChoice): Promise<void> {
    await dispatch(editFinds(findIds, () => ({ shared })));
    if (shared) await dispatch(checkHeldFinds());
    const doubtfulIds = findIds.filter(
      (findId) => selectDisplayedShareStatus(store.getState(), findId) === 'needsCheck',
    );
    if (doubtfulIds.length > 0) setQuestion({ findIds, doubtfulIds });
    else reportSharing(findIds);
  }

  const startSharing = () => closeAndRun(() => shareSelection('unlessDoubtful'));

  return (
    <>
      <SelectionBar
        {...barProps}
        selectedCount={finds.length}
        isBusy={isRunning}
        onAction={(action) =>
          action === 'delete' && finds.length <= MAX_UNCONFIRMED_DELETIONS
            ? runAction(deleteSelection)
            : setOpenSheet(action)
        }
      />
      {openSheet === 'export' && <ExportSheet finds={finds} onClose={closeSheet} />}
      {openSheet === 'move' && (
        <MoveToSiteSheet
          findCount={finds.length}
          onMove={(site) => closeAndRun(() => moveSelection(site))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${subject}?`}
          message="Their photos and notes are deleted too, with any shared copies."
          confirmLabel={`Delete ${subject}`}
          cancelLabel="Keep them"
          onConfirm={() => closeAndRun(deleteSelection)}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'share' && (
        <Sheet title="Share for science" onClose={closeSheet}>
          <Text>
            {`Each find is sent with ${locationPrecision === 'exact' ? 'its exact position' : 'its position rounded to about 1 km'}, once it has a date and a species from the guide.`}
          </Text>
          <Button
            label={`Share ${subject}`}
            onPress={hasAcceptedSharingNotice ? startSharing : () => setOpenSheet('notice')}
          />
          <Button
            label="Make private"
            variant="secondary"
            onPress={() => closeAndRun(() => shareSelection(false))}
          />
        </Sheet>
      )}
      {openSheet === 'notice' && <SharingNoticeSheet onAccept={startSharing} onClose={closeSheet} />}
      {question && (
        <DoubtSheet
          title={`Check ${formatFindCount(question.doubtfulIds.length)} before sharing`}
          findIds={question.doubtfulIds}
          onAnswer={(shared) =>
            closeAndRun(async () => {
              await dispatch(editFinds(question.doubtfulIds, () => ({ shared })));
              reportSharing(question.findIds);
            })
          }
        />
      )}
    </>
  );
}
