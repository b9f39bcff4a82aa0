import { hasPosition, type Find, type ShareChoice } from '@leafmark/domain/finds';
import { hasOutdatedPosition, type FindRecord, type SyncRefusal } from '@leafmark/domain/sync';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useShareStatus, type DisplayedShareStatus } from '../../hooks/useShareStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { editFind, retrySharing, selectRecord, selectSettings } from '../../store';
import { spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { InfoSection } from '../base/InfoSection';
import { SwitchRow } from '../base/SwitchRow';
import { Text } from '../base/Text';
import { DoubtSheet } from '../sharing/DoubtPrompts';
import { SharingNoticeSheet } from '../sharing/SharingNoticeSheet';
import { DateEditorSheet } from './DateEditorSheet';
import { ShareChip } from './ShareChip';

const EXPLANATIONS: Record<Exclude<DisplayedShareStatus, 'synced'> | SyncRefusal, string> = {
  private: 'This find isn’t shared with anyone.',
  withdrawing:
    'The shared copy will be removed once you’re online and signed in to the account that shared it.',
  unverified:
    'This find came from a backup. If you shared it before, it’s still shared, and that will show once you’re signed in.',
  needsSpecies: 'It will be shared once it has a species.',
  needsDate: 'It will be shared once it has a date.',
  locating: 'It will be shared as soon as your position is found.',
  needsCheck: 'It won’t be shared until you’ve checked it.',
  needsSignIn: 'It will be shared once you’re signed in.',
  queued: 'It will be sent as soon as there’s a connection.',
  failed: 'Leafmark couldn’t reach its server. The find is safe on this device.',
  quotaExceeded: 'Your account has no room for more shared finds. Stop sharing some others, then retry.',
  refused: 'The server didn’t accept this find. It’s safe on this device.',
};

function explainShareStatus(
  status: DisplayedShareStatus,
  find: Find,
  record: FindRecord | undefined,
): string {
  const { confirmed, refusal, unverified } = record?.sync ?? {};
  if (record && hasOutdatedPosition(record))
    return 'The old position is still published. Leafmark keeps trying to change that while you’re signed in.';
  if (status === 'needsSpecies' && find.otherName !== undefined)
    return 'Only trees in the guide can be shared. This find is still in your own exports.';
  if (status === 'needsSignIn' && confirmed)
    return 'It’s shared. Your changes will be sent once you’re signed in.';
  if (status !== 'synced') return EXPLANATIONS[(status === 'failed' && refusal) || status];
  if (unverified)
    return 'It was shared when your backup was made. Changes here are sent once you’re signed in.';
  if (!hasPosition(find)) return 'Thank you. A pin would make this record more useful to researchers.';
  const position =
    confirmed?.locationPrecision === 'exact' ? 'its exact position' : 'its position rounded to about 1 km';
  return `Thank you. Researchers can use this record, with ${position}.`;
}

interface SharingSectionProps {
  find: Find;
  /** Turns sharing on and saves the form with it, so that a pin the user has just removed is never sent. */
  onShare: (choice: ShareChoice) => Promise<void>;
}

/** Unlike the rest of the form, the switch takes effect at once. */
export function SharingSection({ find, onShare }: SharingSectionProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const status = useShareStatus(find.id);
  const record = useAppSelector((state) => selectRecord(state, find.id));
  const { hasAcceptedSharingNotice } = useAppSelector(selectSettings);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const [isDateEditorOpen, setIsDateEditorOpen] = useState(false);
  const [isAwaitingCheck, setIsAwaitingCheck] = useState(false);
  const { runAction } = useExclusiveAction();

  async function shareFind(): Promise<void> {
    await onShare('unlessDoubtful');
    setIsDateEditorOpen(true);
    setIsAwaitingCheck(true);
  }

  function answerDoubts(isShared: boolean): void {
    setIsAwaitingCheck(false);
    if (isShared) runAction(() => onShare(true));
    else setShared(false);
  }

  function setShared(isShared: boolean): void {
    if (!isShared) runAction(() => dispatch(editFind(find.id, { shared: false })));
    else if (hasAcceptedSharingNotice) runAction(shareFind);
    else setIsNoticeOpen(true);
  }

  return (
    <InfoSection title="Sharing" icon="flask-outline">
      <SwitchRow
        label="Share for science"
        description="Help researchers learn where trees grow."
        value={record?.sync.shared ?? false}
        onChange={setShared}
      />
      <View testID="share-status" aria-live="polite" style={styles.status}>
        <ShareChip find={find} />
        <Text variant="note">{explainShareStatus(status, find, record)}</Text>
      </View>
      {status === 'needsDate' && (
        <Button label="Add the date" compact onPress={() => setIsDateEditorOpen(true)} />
      )}
      {status === 'needsCheck' && (
        <Button label="Check it now" compact onPress={() => setIsAwaitingCheck(true)} />
      )}
      {status === 'needsSignIn' && (
        <Button label="Sign in" compact onPress={() => navigation.navigate('SignIn')} />
      )}
      {status === 'failed' && (
        <Button
          label="Retry sharing"
          icon="refresh"
          compact
          onPress={() => runAction(() => dispatch(retrySharing()))}
        />
      )}
      {isDateEditorOpen && find.isDateUnknown && (
        <DateEditorSheet
          find={find}
          message="Researchers need the day, and this photo doesn’t say when it was taken. Nothing is shared until it has a date."
          onConfirm={(date) => runAction(() => dispatch(editFind(find.id, { date })))}
          onClose={() => setIsDateEditorOpen(false)}
        />
      )}
      {isAwaitingCheck && isFocused && status === 'needsCheck' && (
        <DoubtSheet title="Share this find?" findIds={[find.id]} onAnswer={answerDoubts} />
      )}
      {isNoticeOpen && (
        <SharingNoticeSheet onAccept={() => runAction(shareFind)} onClose={() => setIsNoticeOpen(false)} />
      )}
    </InfoSection>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-start', gap: spacing.xs } });
