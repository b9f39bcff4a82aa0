import { DAY_TEMPLATE } from '@leafmark/domain/finds';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { Button } from './Button';
import type { DateInputProps } from './dateInputProps';

/** A calendar on iOS. Android's picker is a dialog, which a button opens. */
export function DateInput({ label, day, minDay, maxDay, onChange }: DateInputProps) {
  const pickerProps = {
    value: dayjs(day || maxDay).toDate(),
    minimumDate: dayjs(minDay).toDate(),
    maximumDate: dayjs(maxDay).endOf('day').toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format(DAY_TEMPLATE)),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        label={day === '' ? 'Choose a day' : dayjs(day).format('D MMMM YYYY')}
        icon="calendar-month-outline"
        variant="secondary"
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colors.primary}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
