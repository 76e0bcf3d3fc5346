import { screen, within } from '@testing-library/react-native';
import { loadSampleData } from '../../dev/sample-data/load-sample-data';
import { buildYears } from '../../dev/sample-data/scenarios';
import { saveJob } from '../../lib/actions/jobs';
import { EMPTY_PAY_RULES } from '../../lib/domain/pay-rules';
import { getControl, perform, pickValue, press, renderApp, typeText } from '../support/app-driver';
import { parseTime } from '../support/builders';
import { Phone } from '../support/phone';

async function openHistory(prepare = async (_phone: Phone, _job) => {}, jobFields = {}) {
  const phone = await Phone.launch({ now: '18:00' });
  await prepare(phone, await phone.addJob(jobFields));
  await renderApp(phone);
  await press('History');
  return phone;
}

const addMorningShift = (phone: Phone, job) => phone.addShift(job, '09:00', '12:00');

test('with no shifts it says so', async () => {
  await openHistory();
  expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
});

test('a failed read is not shown as an empty list', async () => {
  const phone = await Phone.launch();
  await renderApp(phone);
  phone.failStatements(/select/);
  await press('History');
  expect(screen.getByText('Your hours couldn’t be loaded')).toBeOnTheScreen();
});

test('a job chip filters the list', async () => {
  await openHistory(async (phone, cafe) => {
    await addMorningShift(phone, cafe);
    await phone.addShift(await phone.addJob({ name: 'Bar' }), '13:00', '14:00');
  });
  await press(/^Bar$/);
  expect(screen.getAllByRole('button', { name: /^(Cafe|Bar), / })).toEqual([
    getControl('Bar, 1 hour'),
  ]);
});

test('years of shifts render only the first rows', async () => {
  await openHistory((phone) => phone.run(loadSampleData, (context) => buildYears(context, 2)));
  expect(screen.getAllByRole('button', { name: /^(Cafe|Bar|Tutoring), / }).length).toBeLessThan(40);
});

test('the calendar follows the week start', async () => {
  await openHistory((phone) => phone.setSettings({ weekStart: 7 }));
  await press('Calendar');
  expect(
    screen
      .getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true })
      .map(({ props }) => props.children),
  ).toEqual(['Sun', 'Mon']);
});

describe('a manual shift', () => {
  test('starts on the calendar’s selected day and appears there', async () => {
    await openHistory();
    await press('Calendar', /^Tuesday,? 5 January/, 'Manual shift', 'Save');
    expect(getControl(/^Tuesday,? 5 January, 8 hours/)).toBeOnTheScreen();
  });

  test('shows that an early end is on the next day', async () => {
    await openHistory();
    await press('Calendar', /^Tuesday,? 5 January/, 'Manual shift');
    await pickValue('Start time', '22:00');
    await pickValue('End time', '06:00');
    expect(screen.getByText('Ends the next day.')).toBeOnTheScreen();
    expect(screen.getByText('€160.00')).toBeOnTheScreen();
  });

  test('says when it passes a limit', async () => {
    await openHistory(undefined, { limitDailyMin: 420 });
    await press('Manual shift', 'Save');
    expect(screen.getByText(/You’re 1 hour over your daily limit/)).toBeOnTheScreen();
  });

  test('says when an automatic break was added', async () => {
    await openHistory(undefined, {
      payRules: { ...EMPTY_PAY_RULES, autoBreak: { afterMin: 360, breakMin: 30 } },
    });
    await press('Manual shift', 'Save');
    expect(screen.getByText(/An unpaid break of 30 minutes was added/)).toBeOnTheScreen();
  });
});

describe('the Shift Editor', () => {
  test('saves a break and a note', async () => {
    const phone = await openHistory(addMorningShift);
    await press('Cafe, ', 'Add break');
    await pickValue('Break 1 end', '11:00');
    await typeText('Note', ' Delivery ');
    await press('Save');
    expect(await phone.listShifts()).toMatchObject([
      { note: 'Delivery', breaks: [{ startUtc: parseTime('10:15'), endUtc: parseTime('11:00') }] },
    ]);
  });

  test.each([
    ['End time', '08:00', 'The end must be after the start.'],
    ['End time', '19:00', 'The end can’t be in the future.'],
    ['Start date', '2027-01-01', 'A shift can last up to 7 days.'],
    ['Break 1 end', '13:00', 'A break must be inside the shift.'],
  ])('%s %s shows "%s"', async (label, value, message) => {
    await openHistory(addMorningShift);
    await press('Cafe, ', 'Add break');
    await pickValue(label, value);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('shows a time as it was recorded in another zone', async () => {
    await openHistory((phone, job) =>
      phone.addShift(job, '09:00', '12:00', { timeZone: 'Asia/Kathmandu' }),
    );
    await press('Cafe, ');
    expect(screen.getByText('Recorded as 09:00 (UTC+5:45).')).toBeOnTheScreen();
  });

  test('applies the current rate on request', async () => {
    await openHistory(async (phone, job) => {
      await addMorningShift(phone, job);
      await phone.run(saveJob, { jobId: job.id, details: { ...job, hourlyRateMinor: 2500 } });
    });
    await press('Cafe, ', 'Apply current rate', 'Save');
    expect(within(getControl('Cafe, ')).getByText('€75.00')).toBeOnTheScreen();
  });

  test('lists the pay lines', async () => {
    const overtime = {
      multiplierPercent: 150,
      dailyAfterMin: 120,
      weeklyAfterMin: null,
      workweekStart: 1,
    };
    await openHistory(addMorningShift, { payRules: { ...EMPTY_PAY_RULES, overtime } });
    await press('Cafe, ');
    expect(
      within(screen.getByText('Overtime +50% · 1:00').parent).getByText('€10.00'),
    ).toBeOnTheScreen();
  });

  test('a deleted shift returns with Undo', async () => {
    await openHistory(addMorningShift);
    await press('Cafe, ', 'Delete shift');
    expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
    await press('Undo');
    expect(getControl('Cafe, 3 hours')).toBeOnTheScreen();
  });

  test('continues the latest shift', async () => {
    const phone = await openHistory(addMorningShift);
    await press('Cafe, ', 'Continue this shift');
    expect(phone.overview.activeShift.startUtc).toBe(parseTime('09:00'));
  });

  test('offers the latest version after a widget stop', async () => {
    const phone = await openHistory((target, job) => target.addShift(job, '09:00', null));
    await press('Cafe, ');
    await typeText('Note', 'Busy');
    await perform(() => phone.pressWidgetButton('Stop'));
    await press('Save', 'Load the latest version');
    expect(getControl('End time, 18:00')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Busy')).toBeOnTheScreen();
  });

  test('opens the Paywall on Save in read-only mode', async () => {
    const phone = await openHistory(addMorningShift);
    await perform(() => phone.endTrial());
    await press('Cafe, ', 'Save');
    expect(screen.getByText('Keep every hour counted')).toBeOnTheScreen();
  });
});
