import { DAY_TEMPLATE, formatFindDate } from '@leafmark/domain/finds';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { pressControl } from '../../test/renderApp';
import { renderWithFinds } from '../../test/renderWithFinds';

async function pickDay(date: Date) {
  if (Platform.OS === 'ios') return fireEvent(await screen.findByLabelText('Date'), 'valueChange', {}, date);
  await pressControl('Choose a day');
  act(() => DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, date));
}

async function shareUndatedFind() {
  const app = await renderWithFinds('Collection', [{ isDateUnknown: true }]);
  fireEvent.press(await screen.findByTestId('find-row'));
  await pressControl('Share for science');
  await pressControl('Agree and share');
  return app;
}

it('confirms the day that the untouched picker shows: today on iOS, and none on Android', async () => {
  const { readStoredFinds } = await shareUndatedFind();
  await pressControl('Use this date');
  const isIos = Platform.OS === 'ios';
  await screen.findByText(
    isIos ? 'It will be shared once you’re signed in.' : 'Choose a day, month and year.',
  );
  expect(formatFindDate(readStoredFinds()[0], DAY_TEMPLATE)).toBe(
    isIos ? dayjs().format(DAY_TEMPLATE) : undefined,
  );
});

it('asks for an unknown date before sharing, with the platform picker', async () => {
  const { readStoredFinds } = await shareUndatedFind();
  await pickDay(new Date(2024, 6, 2, 15, 30));
  await pressControl('Use this date');
  await screen.findByText('It will be shared once you’re signed in.');
  expect(formatFindDate(readStoredFinds()[0], DAY_TEMPLATE)).toBe('2024-07-02');
});
