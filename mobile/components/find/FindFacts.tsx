import { formatFindDate, formatFindTime, hasPosition, type Find } from '@leafmark/domain/finds';
import { useAppSelector } from '../../hooks/useStore';
import { selectPositionRequestStatus } from '../../store';
import { Button } from '../base/Button';
import { Fact } from './Fact';
import { describePosition, UNKNOWN_DATE_LABEL } from './labels';

function describeWeekday(find: Find): string {
  const weekday = formatFindDate(find, 'dddd') ?? 'The photo doesn’t say when it was taken';
  const time = formatFindTime(find);
  return time === undefined ? weekday : `${weekday} at ${time}`;
}

/** When and where a Find was made. */
export function FindFacts({ find, onEditDate }: { find: Find; onEditDate?: () => void }) {
  const isLocating = useAppSelector((state) => selectPositionRequestStatus(state, find.id) === 'locating');
  return (
    <>
      <Fact
        icon="calendar-blank-outline"
        title={formatFindDate(find, 'D MMMM YYYY') ?? UNKNOWN_DATE_LABEL}
        detail={describeWeekday(find)}
        action={
          onEditDate && (
            <Button
              label={find.isDateUnknown ? 'Add' : 'Change'}
              accessibilityLabel={find.isDateUnknown ? 'Add date' : 'Change date'}
              variant="secondary"
              compact
              onPress={onEditDate}
            />
          )
        }
      />
      {hasPosition(find) && <Fact icon="map-marker-outline" {...describePosition(find)} />}
      {isLocating && !hasPosition(find) && (
        <Fact icon="crosshairs-gps" title="Finding your position…" detail="Stay by the tree for a moment" />
      )}
    </>
  );
}
