import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

it('shows a recovery screen for a render error, and renders again on request', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new TypeError('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
