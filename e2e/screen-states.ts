import type { PreviewApp } from './support/preview-app';

type Setup = (app: PreviewApp) => Promise<unknown>;

const IMPORT_CSV = `Date,Job,Start,End,Break,Rate
17.03.2025,Bakery,06:00,12:20,0:20,14.50
18.03.2025,Bakery,22:00,04:00,0:30,14.50
19.03.2025,Garden centre,09:00,13:00,,16
20.03.2025,Bakery,soon,13:00,,14.50
Total,,,,,`;

/** Loads a scenario, then presses `controls` in order. */
function createSetup(scenario: string | null, ...controls: (string | RegExp)[]): Setup {
  return async (app) => {
    if (scenario) await app.loadScenario(scenario);
    await app.press(...controls);
  };
}

function chainSetups(...setups: Setup[]): Setup {
  return async (app) => {
    for (const setup of setups) await setup(app);
  };
}

const pressControls = (...controls: (string | RegExp)[]) => createSetup(null, ...controls);
const advanceClock =
  (minutes: number): Setup =>
  (app) =>
    app.advanceMinutes(minutes);
const runInPage =
  (script: () => unknown): Setup =>
  (app) =>
    app.page.evaluate(script);
const openMixedWork = (...controls: (string | RegExp)[]) => createSetup('mixedWork', ...controls);
const openNurseJob = (...controls: (string | RegExp)[]) =>
  createSetup('nightNurse', 'Jobs', 'Night ward', 'Pay rules', ...controls);
const openExtremeValues = (...controls: (string | RegExp)[]) =>
  createSetup('extremeValues', ...controls);
const openFile = (name: string, content: string) =>
  chainSetups(pressControls('Bring in your hours'), (app) => app.chooseFile(name, content));

const startWorking = chainSetups(
  openMixedWork('Start Cafe'),
  advanceClock(120),
  pressControls('Break'),
  advanceClock(30),
  pressControls('Resume'),
  advanceClock(72),
);
const endTrial = runInPage(() => window.hourwick.setTrialAge(31));
const openPaywall = (prepareStore: () => unknown, ...controls: string[]) =>
  chainSetups(
    openMixedWork(),
    endTrial,
    runInPage(prepareStore),
    pressControls('See plans', ...controls),
  );
const failReads = runInPage(() => window.hourwick.setStorageMode('failingReads'));
const slowReads = runInPage(() => window.hourwick.setStorageMode('slow'));

/** Every screen and state. The screenshots and the accessibility scan both go through this list. */
export const SCREEN_STATES: Record<string, Setup> = {
  'today-empty': pressControls(),
  'today-idle': openMixedWork(),
  'today-running': startWorking,
  'today-over-limit': chainSetups(
    startWorking,
    advanceClock(180),
    pressControls('Break'),
    advanceClock(8),
  ),
  'today-stopped': chainSetups(startWorking, pressControls('Stop')),
  'today-switch': chainSetups(startWorking, pressControls('Start Tutoring')),
  'today-change-start': chainSetups(startWorking, pressControls('Change start time')),
  'today-finish': chainSetups(startWorking, advanceClock(18 * 60), pressControls('Stop')),
  'today-clock-moved-back': chainSetups(openMixedWork('Start Cafe'), advanceClock(-30)),
  'today-trial-ending': chainSetups(
    openMixedWork(),
    runInPage(() => window.hourwick.setTrialAge(27)),
  ),
  'today-read-only': chainSetups(openMixedWork(), endTrial),
  'today-late-command': chainSetups(
    startWorking,
    runInPage(() => window.hourwick.sendCommand('widget', 'stop::', 300_000)),
  ),
  'today-save-failed': chainSetups(
    openMixedWork(),
    runInPage(() => window.hourwick.setStorageMode('failingWrites')),
    pressControls('Start Cafe'),
  ),
  'today-which-job': chainSetups(
    openMixedWork(),
    runInPage(() => window.hourwick.sendCommand('shortcut', 'start::unknown')),
  ),
  'today-extreme': chainSetups(openExtremeValues(/^Start .* 01/), advanceClock(700)),
  'today-extreme-idle': openExtremeValues(),

  'jobs-empty': pressControls('Jobs'),
  jobs: chainSetups(startWorking, pressControls('Jobs', 'Archived')),
  'jobs-extreme': openExtremeValues('Jobs'),
  'job-editor': openMixedWork('Jobs', 'Cafe'),
  'job-editor-errors': chainSetups(
    pressControls('Add your first job'),
    (app) => app.type('Hourly rate', '12.345'),
    (app) => app.type('Daily limit', '0'),
    pressControls('Save'),
  ),
  'job-editor-currency': openMixedWork('Jobs', 'Cafe', 'Currency'),
  'job-editor-delete': openMixedWork('Jobs', 'Cafe', 'Delete'),
  'job-editor-extreme': openExtremeValues('Jobs', /No 01/),
  'job-reprice': chainSetups(
    openMixedWork('Jobs', 'Cafe'),
    (app) => app.type('Hourly rate', '22'),
    pressControls('Save', 'Apply to earlier shifts'),
  ),
  'pay-rules-off': openMixedWork('Jobs', 'Cafe', 'Pay rules'),
  'pay-rules': openNurseJob(),
  'pay-rule-overtime': openNurseJob('Overtime'),
  'pay-rule-premium': openNurseJob('+25%'),
  'pay-rule-break': openNurseJob('Unpaid break'),
  'pay-rule-rounding': openNurseJob('Rounding'),
  'pay-rule-period': openNurseJob('Pay period'),

  'history-empty': pressControls('History'),
  'history-loading': chainSetups(openMixedWork(), slowReads, pressControls('History')),
  'history-error': chainSetups(openMixedWork(), failReads, pressControls('History')),
  history: chainSetups(startWorking, pressControls('History')),
  'history-nights': createSetup('nightNurse', 'History'),
  'history-calendar': chainSetups(
    startWorking,
    pressControls('History', 'Calendar', /^Wednesday,? 13/),
  ),
  'history-extreme': openExtremeValues('History'),
  'history-calendar-extreme': openExtremeValues('History', 'Calendar'),
  'shift-editor': openMixedWork('History', 'Calendar', /^Wednesday,? 13/, 'Cafe, '),
  'shift-editor-running': chainSetups(startWorking, pressControls('Cafe is running')),
  'shift-editor-pay-lines': createSetup(
    'nightNurse',
    'History',
    'Calendar',
    /^Sunday,? 10/,
    'Night ward, ',
  ),
  'shift-editor-overlap': openMixedWork(
    'History',
    'Calendar',
    /^Wednesday,? 13/,
    'Manual shift',
    'Save',
  ),
  'shift-editor-invalid': chainSetups(openMixedWork('History', 'Manual shift'), (app) =>
    app.pick('End time', '23:00'),
  ),
  'shift-editor-extreme': openExtremeValues('History', 'Calendar', /^Wednesday,? 13/, /No 07, /),

  'reports-empty': pressControls('Reports'),
  'reports-loading': chainSetups(openMixedWork(), slowReads, pressControls('Reports')),
  'reports-error': chainSetups(openMixedWork(), failReads, pressControls('Reports')),
  reports: chainSetups(startWorking, pressControls('Reports')),
  'reports-week': openMixedWork('Reports', 'This week', 'Previous period'),
  'reports-ten-years': chainSetups(
    createSetup('tenYears', 'Reports', 'Custom'),
    (app) => app.pick('From', '2017-01-01'),
    pressControls('Show report'),
    (app) => app.getText('Tap a bar to read it').waitFor(),
  ),
  'reports-pay-period': createSetup('nightNurse', 'Reports', 'Pay period'),
  'reports-custom-range': openMixedWork('Reports', 'Custom'),
  'reports-jobs': openMixedWork('Reports', 'Choose jobs', 'Cafe'),
  'reports-day': openMixedWork('Reports', /^Wed,? 13 Jan/),
  'reports-extreme': openExtremeValues('Reports', 'Last 30 days'),
  'export-pdf': chainSetups(startWorking, pressControls('Reports', 'Export')),
  'export-csv': openMixedWork('Reports', 'Export', 'CSV'),
  'export-empty': pressControls('Reports', 'Export'),

  settings: openMixedWork('Settings'),
  'settings-notifications-off': chainSetups(
    runInPage(
      () =>
        Object.assign(window.hourwick.notifier, { status: 'denied' }) &&
        window.hourwick.runtime.synchronize(),
    ),
    pressControls('Settings'),
  ),
  'settings-all-jobs-limit': pressControls('Settings', 'Limit across all jobs'),
  'settings-delete-all': pressControls('Settings', 'Delete all data'),
  privacy: pressControls('Settings', 'Privacy'),

  paywall: openPaywall(() => undefined),
  'paywall-loading': openPaywall(() => (window.hourwick.billing.delayMs = 100_000)),
  'paywall-slow': chainSetups(
    openPaywall(() => (window.hourwick.billing.delayMs = 100_000)),
    (app) => app.getControl('Retry').waitFor(),
  ),
  'paywall-unreachable': openPaywall(() => window.hourwick.billing.failNext('unreachable')),
  'paywall-refused': openPaywall(() => window.hourwick.billing.failNext('refuse'), 'Continue with'),
  'paywall-cancelled': openPaywall(
    () => window.hourwick.billing.failNext('cancel'),
    'Continue with',
  ),
  'paywall-pending': openPaywall(
    () => window.hourwick.billing.failNext('pending'),
    'Continue with',
  ),
  'paywall-nothing-to-restore': openPaywall(() => undefined, 'Restore'),
  'paywall-success': openPaywall(() => undefined, 'Continue with'),
  'paywall-unconfirmed': chainSetups(
    openMixedWork(),
    endTrial,
    runInPage(() => window.hourwick.billing.setEntitlement('annual')),
    pressControls('Start Cafe'),
    runInPage(() => (window.hourwick.billing.isOffline = true)),
    advanceClock(8 * 24 * 60),
    runInPage(() => (window.hourwick.billing.isOffline = false)),
    pressControls('See plans'),
  ),

  'open-file': pressControls('Bring in your hours'),
  'open-file-refused': openFile('hours.csv', 'Date,Hours\n2025-03-04,2.5'),
  'import-date-order': openFile('shop.csv', 'Date,Job,Start,End\n03/04/2025,Shop,09:00,10:00'),
  'import-preview': openFile('March hours.csv', IMPORT_CSV),
  'restore-preview': chainSetups(openMixedWork('Settings'), async (app) => {
    const { name, text } = await app.download('Back up');
    await app.press(/^Back$/, 'Start Cafe');
    await app.advanceMinutes(60);
    await app.press('Settings', 'Restore or import');
    await app.chooseFile(name, text);
  }),
  'startup-error': async (app) => {
    await app.page.goto('/?storage=failingReads');
    await app.getControl('Try again').waitFor();
  },
  gallery: runInPage(() => window.hourwick.store.setState({ isGalleryShown: true })),
};
