import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { describeCar } from './support/steps';

async function expectAccessible({ page }) {
  await expect(page.getByRole('progressbar')).toBeHidden();
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  expect
    .soft(violations.map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html}`))
    .toEqual([]);
}

test('axe finds nothing on the main screens of the buyer, in the light', async ({ buyer }) => {
  await expectAccessible(buyer);
  for (const name of ['Peugeot 308', 'Inspection report']) {
    await buyer.taps(name);
    await expectAccessible(buyer);
  }
  await buyer.goesHome();
  await describeCar(buyer);
  await expectAccessible(buyer);
  for (const name of ['Karim B.', /^Book$/]) {
    await buyer.taps(name);
    await expectAccessible(buyer);
  }
});

test('axe finds nothing on the main screens of the specialist, in the dark', async ({
  specialist,
}) => {
  await specialist.page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(specialist);
  for (const name of [/^Toyota Yaris/, 'Resume the inspection']) {
    await specialist.taps(name);
    await expectAccessible(specialist);
  }
});
