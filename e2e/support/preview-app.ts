import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/sample-data/scenarios';

/** Thursday 14 January 2027, 11:00 in Berlin. */
const START_TIME = Date.parse('2027-01-14T11:00:00+01:00');
/** Longer than a sheet's animation and the double-tap guard. */
const SETTLE_MS = 450;
const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'] as const;

/** Drives the browser preview as a user would, and the dev tools for what a user cannot do. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async open(startTime = START_TIME) {
    await this.page.addInitScript((time) => {
      const adjustment = JSON.stringify({ offsetMs: time - Date.now(), timeZone: null });
      if (location.protocol === 'http:')
        localStorage.setItem(
          'hourwick-clock',
          localStorage.getItem('hourwick-clock') ?? adjustment,
        );
    }, startTime);
    await this.page.goto('/', { timeout: 150_000 });
    await this.getControl('Settings').waitFor({ timeout: 60_000 });
  }

  /** Screens below the current one stay in the page, hidden. A string matches a name's start. */
  getControl(name: string | RegExp): Locator {
    const pattern =
      typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^$()|[\]\\]/g, '\\$&')}`) : name;
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name: pattern }))
      .reduce((locator, other) => locator.or(other))
      .last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.getControl(name).click();
      await this.page.waitForTimeout(SETTLE_MS);
    }
  }

  async type(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** `value` is "2027-01-14" or "09:30". */
  async pick(label: string, value: string) {
    await this.press(`${label},`);
    await this.page.locator(`input[aria-label="${label}"]`).fill(value);
    await this.press('Done');
  }

  async chooseFile(name: string, content: string | Buffer) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.press('Choose a');
    await (
      await chooserPromise
    ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  async download(buttonName: string) {
    const downloadPromise = this.page.waitForEvent('download');
    await this.press(buttonName);
    const download = await downloadPromise;
    const chunks = await (await download.createReadStream()).toArray();
    return { name: download.suggestedFilename(), text: Buffer.concat(chunks).toString() };
  }

  async addJob(name: string, rate: string) {
    await this.press('Jobs', 'Add job');
    await this.type('Name', name);
    await this.type('Hourly rate', rate);
  }

  async loadScenario(name: ScenarioName) {
    await this.page.evaluate((scenario) => window.hourwick?.loadScenario(scenario), name);
  }

  async advanceMinutes(minutes: number) {
    await this.page.evaluate(
      (durationMs) => window.hourwick?.moveClock(durationMs),
      minutes * 60_000,
    );
  }

  async setTime(isoTime: string) {
    await this.page.evaluate(
      (time) => window.hourwick?.adjustClock({ offsetMs: time - Date.now() }),
      Date.parse(isoTime),
    );
  }
}

/** Opens the preview, and fails the test on a console error or a request that leaves localhost. */
export const test = base.extend<{ app: PreviewApp }>({
  app: async ({ page, context }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        problems.push(`Request to ${request.url()}`);
    });
    const app = new PreviewApp(page);
    await app.open();
    await runTest(app);
    expect(problems).toEqual([]);
  },
});
