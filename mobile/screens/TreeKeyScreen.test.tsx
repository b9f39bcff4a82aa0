import { getGuideEntry } from '@leafmark/domain/guide';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../test/renderApp';

it('reaches a result through the diagrams and opens Compare', async () => {
  await renderApp();
  await pressControl('Tree key');
  await pressControl('Leaf or needles');
  await pressControl('Needles');
  await pressControl('Bundles of five');
  expect(screen.getByText('2 trees left')).toBeOnTheScreen();
  while (screen.queryByLabelText('Not sure')) await pressControl('Not sure');

  await pressControl('Compare Bhutan pine');
  expect(await screen.findByLabelText('Weymouth pine, change this tree')).toBeOnTheScreen();
});

it('describes the part in hand on each match', async () => {
  await renderApp();
  await pressControl('Tree key');
  await pressControl('Fruit or cone');
  await pressControl('A pod');
  while (screen.queryByLabelText('Not sure')) await pressControl('Not sure');
  expect(screen.getByText(getGuideEntry('laburnum-anagyroides').partNotes.fruit)).toBeOnTheScreen();
});
