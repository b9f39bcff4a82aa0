import { StyleSheet, View } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSettings, updateSettings } from '../../store';
import { spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Icon, type IconName } from '../base/Icon';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';

const POSITION_PHRASES = {
  exact: 'its exact position. You can round positions to 1 km in Settings.',
  km1: 'its position, rounded to about 1 km. The exact spot stays on this device.',
};

function NoticeItem({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <View style={styles.item}>
      <Icon name={icon} />
      <View style={styles.itemText}>
        <Text variant="label">{title}</Text>
        <Text variant="note">{text}</Text>
      </View>
    </View>
  );
}

interface SharingNoticeSheetProps {
  /** Called once `hasAcceptedSharingNotice` is saved. */
  onAccept: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks for consent before the first share. */
export function SharingNoticeSheet({ onAccept, onClose }: SharingNoticeSheetProps) {
  const dispatch = useAppDispatch();
  const { locationPrecision, recorderName, isRecorderNameShared } = useAppSelector(selectSettings);
  const credit =
    (isRecorderNameShared && recorderName) ||
    'an anonymous Leafmark contributor, unless you ask in Settings to be named';
  const { runAction, isRunning } = useExclusiveAction();

  async function acceptNotice(): Promise<void> {
    // The sheet would cover the toast that reports a failure.
    await dispatch(updateSettings({ hasAcceptedSharingNotice: true })).finally(onClose);
    onAccept();
  }

  return (
    <Sheet title="Before you share" onClose={onClose}>
      <NoticeItem
        icon="cloud-upload-outline"
        title="What is sent"
        text={`A shared find’s species, match score, photo, date and time, tree details, site, label and notes go to your Leafmark account, with ${POSITION_PHRASES[locationPrecision]}`}
      />
      <NoticeItem
        icon="account-search-outline"
        title="Who sees it"
        text="Researchers get the species, how it was named and how sure you are, the score, photo, day and position, the tree’s size, condition, stage and origin, and which visits are to one tree. They may publish these in public wildlife databases. They never get your email address, site, label or notes."
      />
      <NoticeItem
        icon="creative-commons"
        title="The licence"
        text={`The record and photo are released under CC BY 4.0. Anyone may reuse them, even commercially, with credit to ${credit}. Shared photos may also be used to improve Leafmark’s recognition.`}
      />
      <NoticeItem
        icon="undo-variant"
        title="Changing your mind"
        text="Turn sharing off, or delete the find, and it’s removed from Leafmark’s server. Copies already downloaded can’t be recalled."
      />
      <Button label="Agree and share" loading={isRunning} onPress={() => runAction(acceptNotice)} />
      <Button label="Not now" variant="secondary" compact onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.ms },
  itemText: { flex: 1 },
});
