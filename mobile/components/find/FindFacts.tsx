import { formatFindDate, formatFindTime, hasPosition, type Find } from '@leafmark/domain/finds';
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
    </>
  );
}
