import { cp, rm } from 'node:fs/promises';
import { expect, test as base } from '@playwright/test';
import { Person } from './person';
import { startTrial } from './trial';

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  trial: async ({}, use, { testId }) => {
    const folder = `${process.env.SEEDED_TRIAL}-${testId}`;
    await cp(process.env.SEEDED_TRIAL, folder, { recursive: true });
    let running = await startTrial(folder);
    const { url } = running;
    const restart = async () => {
      await running.stop();
      running = await startTrial(folder, new URL(url).port);
    };
    await use({ url, restart });
    await running.stop();
    await rm(folder, { recursive: true });
    expect(running.errors()).toEqual([]);
  },

  /** Opens the app in another tab of the same browser, as a newcomer to the trial would. */
  newTab: async ({ context, trial }, use) => {
    const crashes = [];
    context.on('weberror', (error) => crashes.push(error.error().stack));
    await use(async () => {
      const page = await context.newPage();
      await page.goto(trial.url);
      return new Person(page);
    });
    expect(crashes).toEqual([]);
  },

  /** Opens the app in a browser that shares nothing with the others. */
  newDevice: async ({ browser, trial }, use) => {
    const pages = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      await page.goto(trial.url);
      return new Person(page);
    });
    await Promise.all(pages.map((page) => page.close()));
  },

  /** The sample buyer, on their home screen. */
  buyer: async ({ newTab }, use) => use(await (await newTab()).becomes('Élise M.')),

  /** The sample specialist, on their jobs. */
  specialist: async ({ newTab }, use) => use(await (await newTab()).becomes('Karim B.')),
});

export { expect };
