import { getAnswerLabel, getForms, NOT_APPLICABLE, QUESTION_IDS, QUESTIONS } from '@leafmark/domain/key';
import type { Page } from '@playwright/test';
import { openTab, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

/** Answers for a typical specimen until the result shows; without `speciesId`, with "Not sure". */
async function answerQuestions(page: Page, speciesId?: string) {
  const prompt = page.getByTestId('key-prompt');
  await expect(page.getByText(/^Question \d+$/)).toBeVisible();
  while (await prompt.isVisible()) {
    const promptText = await prompt.innerText();
    const questionId = QUESTION_IDS.find((id) => QUESTIONS[id].prompt === promptText)!;
    const answerId = speciesId && (getForms(speciesId, questionId)[0] ?? NOT_APPLICABLE);
    await pressButton(page, getAnswerLabel(questionId, answerId));
    await expect(page.getByText(promptText)).toHaveCount(0);
  }
}

test('the key narrows the trees, and allows "Not sure", going back and starting again', async ({ page }) => {
  await page.goto('/guide');
  await pressButton(page, 'Tree key');
  await expect(page.getByText('What have you got?')).toBeVisible();
  await expect(page.getByTestId('key-answer').locator('svg')).toHaveCount(5);

  await pressButton(page, 'Leaf or needles');
  await pressButton(page, 'Needles');
  await expect(page.getByText('29 trees left')).toBeVisible();
  await pressButton(page, 'Not sure');
  await expect(page.getByText('Question 3')).toBeVisible();
  await expect(page.getByText('29 trees left')).toBeVisible();

  await pressButton(page, 'Previous');
  await pressButton(page, 'Bundles of five');
  await pressButton(page, '2 trees left, show the list');
  await page.getByRole('dialog').getByText('Bhutan pine').click();
  await expect(page).toHaveURL('/species/pinus-wallichiana');

  await pressButton(page, 'Back');
  await pressButton(page, 'Start again');
  await expect(page.getByText('156 trees left')).toBeVisible();
});

test('a wrong answer leaves the tree in the result, and can be taken back', async ({ page }) => {
  await page.goto('/key');
  await pressButton(page, 'Leaf or needles');
  await pressButton(page, 'Needles');
  await pressButton(page, 'Bundles of five');
  await answerQuestions(page, 'pinus-sylvestris');
  await expect(page.getByTestId('key-match')).toHaveCount(10);
  await expect(page.getByTestId('key-match').filter({ hasText: 'Pinus sylvestris' })).toHaveCount(1);

  await pressButton(page, 'Needles: bundles of five');
  await expect(page.getByRole('button', { name: 'Needles: bundles of five' })).toHaveCount(0);
  await answerQuestions(page, 'pinus-sylvestris');
  await expect(page.getByTestId('key-match').first()).toContainText('Scots pine');
});

test('"Not sure" throughout gives no matches, and another part then finds a poisonous tree', async ({
  page,
}) => {
  await page.goto('/key');
  await pressButton(page, 'Bark');
  await answerQuestions(page);
  await expect(page.getByRole('heading', { name: 'Not enough to go on' })).toBeVisible();
  await expect(page.getByTestId('key-match')).toHaveCount(0);

  await pressButton(page, 'Add another part');
  await pressButton(page, 'Fruit or cone');
  await answerQuestions(page, 'taxus-baccata');
  await expect(page.getByTestId('key-match').first()).toContainText('Taxus baccata');
  await expect(
    page.getByTestId('key-match').first().getByText('Very poisonous', { exact: true }),
  ).toBeVisible();
});

test('leaving asks before it discards answers', async ({ page }) => {
  await page.goto('/guide');
  await pressButton(page, 'Tree key');
  await pressButton(page, 'Winter twig');
  await answerQuestions(page, 'fraxinus-excelsior');

  await page.goBack();
  await pressButton(page, 'Keep going');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('key-match').first()).toContainText('Fraxinus excelsior');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard answers');
  await expect(page).toHaveURL('/guide');
});

test('with no signal, the key sets the species of a pending Find', async ({ page, context }) => {
  await page.goto('/guide');
  await expect(page.getByText('156 species')).toBeVisible();
  await openTab(page, 'Identify');
  await context.setOffline(true);
  await takePhoto(page);
  await pressButton(page, 'Use the tree key');
  await expect(page.getByRole('button', { name: /^Your photo/ })).toBeVisible();

  await pressButton(page, 'Leaf or needles');
  await answerQuestions(page, 'carpinus-betulus');
  await pressButton(page, 'This is it: Hornbeam');
  await expect(page.getByText('Recorded as Hornbeam')).toBeVisible();
  await expect(page).toHaveURL(/\/find\//);
});
