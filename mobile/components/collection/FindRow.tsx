import { formatFindDate, type Find } from '@leafmark/domain/finds';
import { formatGirth } from '@leafmark/domain/trees';
import { memo } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsReadyToReview, selectRecognitionStatus, type RecognitionStatus } from '../../store';
import { spacing, type Tone } from '../../styles/tokens';
import { Icon } from '../base/Icon';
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

export interface FindRowProps extends Pick<
  PressableProps,
  'disabled' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  find: Find;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onOpen: (find: Find) => void;
}

export const FindRow = memo(function FindRow({ find, isSelected, onOpen, ...pressableProps }: FindRowProps) {
  const details = [find.site, find.girthCm && `Girth ${formatGirth(find.girthCm)}`].filter(Boolean);
  return (
    <ListRow
      testID="find-row"
      title={getFindTitle(find)}
      leading={<FindThumbnail find={find} />}
      onPress={() => onOpen(find)}
      {...(isSelected !== undefined && {
        role: 'checkbox',
        'aria-checked': isSelected,
        trailing: <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={26} />,
      })}
      {...pressableProps}
    >
      <PoisonMark speciesId={find.speciesId} />
      {find.label !== undefined && (
        <Text variant="note" numberOfLines={2}>
          {find.label}
        </Text>
      )}
      {details.length > 0 && (
        <Text variant="caption" numberOfLines={2}>
          {details.join(' · ')}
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
