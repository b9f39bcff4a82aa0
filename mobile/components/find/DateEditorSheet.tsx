import {
  DAY_TEMPLATE,
  formatFindDate,
  MIN_FIND_DAY,
  toFindDate,
  validateFindDay,
  type Find,
  type FindDate,
} from '@leafmark/domain/finds';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../base/Button';
import { DateInput } from '../base/DateInput';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';

interface DateEditorSheetProps {
  find: Find;
  /** Says why the date is being asked for. */
  message?: string;
  onConfirm: (date: FindDate) => void;
  onClose: () => void;
}

export function DateEditorSheet({ find, message, onConfirm, onClose }: DateEditorSheetProps) {
  const savedDay = formatFindDate(find, DAY_TEMPLATE);
  const [today] = useState(() => dayjs().format(DAY_TEMPLATE));
  // The iOS calendar opens with today selected, and reports no tap on a selected day.
  const [day, setDay] = useState(savedDay ?? (Platform.OS === 'ios' ? today : ''));
  const [error, setError] = useState<string>();

  function confirmDay(chosenDay: string): void {
    // An unchanged day keeps its time.
    if (chosenDay === savedDay) return onClose();
    const dayError = validateFindDay(chosenDay, new Date());
    if (dayError !== undefined) return setError(dayError);
    onConfirm(toFindDate(chosenDay));
    onClose();
  }

  return (
    <Sheet title="When did you see it?" onClose={onClose}>
      {message !== undefined && <Text>{message}</Text>}
      <DateInput
        label="Date"
        day={day}
        minDay={MIN_FIND_DAY}
        maxDay={today}
        isInvalid={error !== undefined}
        onChange={(nextDay) => {
          setDay(nextDay);
          setError(undefined);
        }}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
      <Button label="Use this date" icon="check" onPress={() => confirmDay(day)} />
      {savedDay === undefined && (
        <Button label="It was today" variant="plain" compact onPress={() => confirmDay(today)} />
      )}
    </Sheet>
  );
}
