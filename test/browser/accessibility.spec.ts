import { createRequire } from 'node:module';
import { AxeBuilder } from '@axe-core/playwright';
import { createSampleFind } from '../support/sampleFinds.ts';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { expect, test } from './fixtures.ts';

const PARAMETER_VALUES = {
  findId: createSampleFind().id,
  speciesId: 'taxus-baccata',
  gameId: 'nameLeaf',
  firstSpeciesId: 'quercus-robur',
  secondSpeciesId: 'quercus-petraea',
};

// Read from the link table, so that a new screen is checked too. Node loads mobile/ as CommonJS.
const { linking } = createRequire(import.meta.url)('../../mobile/navigation/linking.ts');
const { Tabs, ...stackScreens } = linking.config.screens;

for (const [name, route] of Object.entries({ ...Tabs.screens, ...stackScreens })) {
  test(`${name} has no serious accessibility violation`, async ({ page }) => {
    await seedBrowserFinds(page, [{ label: 'By the gate' }, { status: 'pending', speciesId: undefined }]);
    await page.goto(`/${(route.path ?? route).replace(/:(\w+)/g, (_match, key) => PARAMETER_VALUES[key])}`);
    await expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
    await page.waitForLoadState('networkidle');

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(seriousViolations).toEqual([]);
  });
}
