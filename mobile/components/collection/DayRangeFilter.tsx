import type { FindFilter } from '@leafmark/domain/collection';
import { DAY_TEMPLATE, MIN_FIND_DAY } from '@leafmark/domain/finds';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { ChoiceChips } from '../base/ChoiceChips';
import { DateInput } from '../base/DateInput';
import { Text } from '../base/Text';

const PERIOD_LABELS = { today: 'Today', week: 'Last 7 days', year: 'This year', custom: 'Choose dates' };
type Period = keyof typeof PERIOD_LABELS;
type DayRange = NonNullable<FindFilter['dayRange']>;

function getPeriodRanges(): Record<Period, DayRange> {
  const now = dayjs();
  const toRange = (start: dayjs.Dayjs) => [start.format(DAY_TEMPLATE), now.format(DAY_TEMPLATE)] as const;
  return {
    today: toRange(now),
    week: toRange(now.subtract(6, 'day')),
    year: toRange(now.startOf('year')),
    custom: toRange(now.subtract(1, 'month')),
  };
}

interface DayRangeFilterProps {
  dayRange: DayRange | undefined;
  onChange: (dayRange: DayRange | undefined) => void;
}

export function DayRangeFilter({ dayRange, onChange }: DayRangeFilterProps) {
  const [ranges] = useState(getPeriodRanges);
  const [period, setPeriod] = useState<Period | undefined>(
    () =>
      (Object.keys(ranges) as Period[]).find((key) => ranges[key].join() === dayRange?.join()) ?? 'custom',
  );

  return (
    <>
      <ChoiceChips
        label="Date"
        labelsByValue={PERIOD_LABELS}
        value={dayRange && period}
        onChange={(value) => {
          setPeriod(value);
          onChange(value && ranges[value]);
        }}
      />
      {dayRange &&
        period === 'custom' &&
        (['From', 'To'] as const).map((label, index) => (
          <View key={label} style={styles.field}>
            <Text variant="label">{label}</Text>
            <DateInput
              label={label}
              day={dayRange[index] ?? ''}
              minDay={MIN_FIND_DAY}
              maxDay={ranges.today[0]}
              isInvalid={dayRange[index] === ''}
              onChange={(day) => onChange(index === 0 ? [day, dayRange[1]] : [dayRange[0], day])}
            />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
