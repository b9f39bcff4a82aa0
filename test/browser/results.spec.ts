import { pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

test('close candidates of one genus are explained, and can be confirmed from the guide', async ({
  page,
  fakeRecognizer,
}) => {
  fakeRecognizer.setResponse({
    recognition: {
      candidates: [
        { speciesId: 'salix-alba', score: 0.45 },
        { speciesId: 'salix-fragilis', score: 0.4 },
      ],
    },
  });
  await page.goto('/');
  await takePhoto(page);
  await expect(page.getByText('Probably a willow')).toBeVisible();

  await pressButton(page, /fragilis, 40% match/);
  await pressButton(page, 'This is it: Crack willow');
  await expect(page.getByRole('alert')).toContainText('Recorded as Crack willow');
  await expect(page).toHaveURL(/\/find\//);

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});
