import { expect } from '@playwright/test';

/** Someone at the app, who knows it only by what is written on the screen. */
export class Person {
  constructor(page) {
    this.page = page;
  }

  /** The open sheet if there is one, as it covers the rest. */
  get front() {
    return this.page
      .getByRole('dialog')
      .or(this.page.locator('body:not(:has([role=dialog])) #root'));
  }

  text(words) {
    return this.page.getByText(words, { exact: true }).filter({ visible: true }).first();
  }

  button(name) {
    // A banner names the car too, and is not what is being looked for.
    return this.front
      .getByRole('button', { name })
      .and(this.page.locator(':not([role=alert] *)'))
      .first();
  }

  async sees(...phrases) {
    for (const words of phrases) await expect(this.text(words)).toBeVisible();
  }

  async taps(...names) {
    for (const name of names) await this.button(name).click();
  }

  async picks(name) {
    await this.front.getByRole('radio', { name }).first().click();
  }

  field(label) {
    return this.front.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async types(values) {
    // Forms move the focus on a timer. No hand is quicker than that, but a test is.
    await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async goesHome() {
    await this.page.goto(new URL('/', this.page.url()).href);
  }

  async opensTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async opensDemo() {
    await this.page.goto(new URL('/demo', this.page.url()).href);
  }

  async becomes(name) {
    await this.opensDemo();
    await this.taps(name);
    await expect(this.page.getByRole('tablist')).toBeVisible();
    return this;
  }

  point(label) {
    return this.page.getByRole('group', { name: label, exact: true });
  }

  async answers(label, result) {
    const button = this.point(label).getByRole('radio', { name: result });
    // The list hands rows to other points as it scrolls, so one is tapped only once it is in sight.
    await expect(button).toBeInViewport();
    await button.click();
  }
}
