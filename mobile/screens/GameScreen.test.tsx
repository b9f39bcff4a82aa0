import { SPECIES } from '@leafmark/domain/catalogue';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { LEAFLESS_FRUIT_ASSETS } from '../assets/games';
import { pressControl, renderApp } from '../test/renderApp';

it('plays one haptic for each answer, even after a double tap, and scores the game', async () => {
  const { playAnswerHaptic } = await renderApp();
  await pressControl('Games');
  await pressControl('Play Match the part');

  const results = [];
  for (let roundNumber = 1; roundNumber <= 10; roundNumber += 1) {
    await screen.findByText(`Round ${roundNumber} of 10`);
    const [firstOption, secondOption] = screen.getAllByTestId('game-option');
    await act(async () => {
      fireEvent.press(firstOption);
      fireEvent.press(secondOption);
    });
    results.push(screen.queryByText(/^Right!/) !== null);
    await pressControl(roundNumber < 10 ? 'Next' : 'See your score');
  }

  expect(playAnswerHaptic.mock.calls.flat()).toEqual(results);
  const summary = within(await screen.findByTestId('game-summary'));
  expect(summary.getAllByText(`${results.filter(Boolean).length} / 10`)).toHaveLength(2);
});

it('has a leafless fruit picture for every species', () => {
  expect(new Set(Object.keys(LEAFLESS_FRUIT_ASSETS))).toEqual(new Set(SPECIES.map(({ id }) => id)));
});
