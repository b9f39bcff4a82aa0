import { hasPosition, type Find, type SyncFailure } from '@leafmark/domain/finds';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  editFind,
  retryUpload,
  selectHasRemoteDeletion,
  selectSettings,
  selectShareStatus,
  type ShareStatus,
} from '../../store';
import { spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { InfoSection } from '../base/InfoSection';
import { SwitchRow } from '../base/SwitchRow';
import { Text } from '../base/Text';
import { SharingNoticeSheet } from '../sharing/SharingNoticeSheet';
import { ShareChip } from './ShareChip';

const EXPLANATIONS: Record<Exclude<ShareStatus, 'synced' | 'failed'> | SyncFailure, string> = {
  private: 'This find isn’t shared with anyone.',
  needsSpecies: 'It will be shared once it has a species.',
  needsSignIn: 'It will be shared once you’re signed in.',
  otherAccount:
    'It’s waiting for the account that shared it. To use this account, turn sharing off and on again.',
  queued: 'It will be sent as soon as there’s a connection.',
  unreachable: 'Leafmark couldn’t reach its server. The find is safe on this device.',
  quotaExceeded: 'Your account has no room for more shared finds. Stop sharing some others, then retry.',
  refused: 'The server didn’t accept this find. It’s safe on this device.',
};

function explainShareStatus(status: ShareStatus, find: Find, hasRemoteDeletion: boolean): string {
  if (status === 'private' && hasRemoteDeletion)
    return 'The shared copy will be removed once you’re online and signed in to the account that shared it.';
  if (status === 'failed') return EXPLANATIONS[find.syncFailure ?? 'unreachable'];
  if (status !== 'synced') return EXPLANATIONS[status];
  if (!hasPosition(find)) return 'Thank you. A pin would make this record more useful to researchers.';
  const position =
    find.remotePrecision === 'exact' ? 'its exact position' : 'its position rounded to about 1 km';
  return `Thank you. Researchers can use this record, with ${position}.`;
}

interface SharingSectionProps {
  find: Find;
  /** Turns sharing on and saves the form with it, so that a pin the user has just removed is never sent. */
  onShare: () => Promise<void>;
}

/** Unlike the rest of the form, the switch takes effect at once. */
export function SharingSection({ find, onShare }: SharingSectionProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector((state) => selectShareStatus(state, find));
  const hasRemoteDeletion = useAppSelector((state) => selectHasRemoteDeletion(state, find.id));
  const { hasAcceptedSharingNotice } = useAppSelector(selectSettings);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const { runAction } = useExclusiveAction();

  function setShared(isShared: boolean): void {
    if (!isShared) runAction(() => dispatch(editFind(find.id, { shared: false })));
    else if (hasAcceptedSharingNotice) runAction(onShare);
    else setIsNoticeOpen(true);
  }

  return (
    <InfoSection title="Sharing" icon="flask-outline">
      <SwitchRow
        label="Share for science"
        description="Help researchers learn where trees grow."
        value={find.shared}
        onChange={setShared}
      />
      <View testID="share-status" aria-live="polite" style={styles.status}>
        <ShareChip find={find} />
        <Text variant="note">{explainShareStatus(status, find, hasRemoteDeletion)}</Text>
      </View>
      {status === 'needsSignIn' && (
        <Button label="Sign in" compact onPress={() => navigation.navigate('SignIn')} />
      )}
      {status === 'failed' && (
        <Button
          label="Retry sharing"
          icon="refresh"
          compact
          onPress={() => runAction(() => dispatch(retryUpload(find.id)))}
        />
      )}
      {isNoticeOpen && (
        <SharingNoticeSheet onAccept={() => runAction(onShare)} onClose={() => setIsNoticeOpen(false)} />
      )}
    </InfoSection>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-start', gap: spacing.xs } });
