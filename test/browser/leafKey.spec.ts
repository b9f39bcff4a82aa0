import { getAnswerLabel, getMatchingAnswers, QUESTION_IDS, QUESTIONS } from '@leafmark/domain/key';
import type { Page } from '@playwright/test';
import { openTab, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

/** Answers as a walker who holds a typical leaf, until the result shows. */
async function answerQuestions(page: Page, speciesId: string) {
  const prompt = page.getByTestId('key-prompt');
  await prompt.waitFor();
  while (await prompt.isVisible()) {
    const promptText = await prompt.innerText();
    const questionId = QUESTION_IDS.find((id) => QUESTIONS[id].prompt === promptText)!;
    await pressButton(page, getAnswerLabel(questionId, getMatchingAnswers(speciesId, questionId)[0]));
    await expect(page.getByText(promptText)).toHaveCount(0);
  }
}

test('the key narrows the trees, and allows "Not sure", going back and starting again', async ({ page }) => {
  await page.goto('/guide');
  await pressButton(page, 'Leaf key');
  await expect(page.getByText('156 trees left')).toBeVisible();
  await expect(page.getByTestId('key-answer').locator('svg')).toHaveCount(5);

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

test('with no signal, the key sets the species of a pending Find', async ({ page, context }) => {
  await page.goto('/guide');
  await expect(page.getByText('156 species')).toBeVisible();
  await openTab(page, 'Identify');
  await context.setOffline(true);
  await takePhoto(page);
  await pressButton(page, 'Use the leaf key');
  await expect(page.getByRole('button', { name: /^Your photo/ })).toBeVisible();

  await answerQuestions(page, 'carpinus-betulus');
  await pressButton(page, 'This is it: Hornbeam');
  await expect(page.getByText('Recorded as Hornbeam')).toBeVisible();
  await expect(page).toHaveURL(/\/find\//);
});
