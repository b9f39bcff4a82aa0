import { formatFindDate, type Find } from '@leafmark/domain/finds';
import { memo } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsReadyToReview, selectRecognitionStatus, type RecognitionStatus } from '../../store';
import { spacing, type Tone } from '../../styles/tokens';
import { ListRow } from '../base/ListRow';
import { Row } from '../base/Row';
import { StatusChip } from '../base/StatusChip';
import { Text } from '../base/Text';
import { getFindTitle, UNKNOWN_DATE_LABEL } from '../find/labels';
import { ShareChip } from '../find/ShareChip';
import { PoisonMark } from '../guide/PoisonMark';
import { FindThumbnail } from './FindThumbnail';

const RECOGNITION_CHIPS: Record<RecognitionStatus, { label: string; tone: Tone }> = {
  recognizing: { label: 'Identifying…', tone: 'warning' },
  offline: { label: 'Waiting for signal', tone: 'warning' },
  retrying: { label: 'Will try again', tone: 'warning' },
  failed: { label: 'Needs a retry', tone: 'error' },
  ready: { label: 'No match', tone: 'warning' },
};

function RecognitionChip({ find }: { find: Find }) {
  const status = useAppSelector((state) => selectRecognitionStatus(state, find.id));
  const isReadyToReview = useAppSelector((state) => selectIsReadyToReview(state, find.id));
  if (isReadyToReview) return <StatusChip label="Ready to review" tone="success" />;
  return status && <StatusChip {...RECOGNITION_CHIPS[status]} />;
}

interface FindRowProps extends Pick<
  PressableProps,
  'disabled' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  find: Find;
  onOpen: (find: Find) => void;
}

export const FindRow = memo(function FindRow({ find, onOpen, ...pressableProps }: FindRowProps) {
  return (
    <ListRow
      testID="find-row"
      title={getFindTitle(find)}
      leading={<FindThumbnail find={find} />}
      onPress={() => onOpen(find)}
      {...pressableProps}
    >
      <PoisonMark speciesId={find.speciesId} />
      {find.label !== undefined && (
        <Text variant="note" numberOfLines={2}>
          {find.label}
        </Text>
      )}
      {find.status === 'pending' && (
        <Row style={styles.line}>
          <RecognitionChip find={find} />
        </Row>
      )}
      <Row style={styles.line}>
        <Text variant="caption">{formatFindDate(find, 'D MMM YYYY') ?? UNKNOWN_DATE_LABEL}</Text>
        <ShareChip find={find} />
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  line: { alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs, marginTop: 2 },
});
