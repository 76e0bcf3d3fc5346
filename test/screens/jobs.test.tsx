import { screen } from '@testing-library/react-native';
import {
  getControl,
  pickValue,
  press,
  renderApp,
  toggleSwitch,
  typeText,
} from '../support/app-driver';
import { Phone } from '../support/phone';

async function openCafeEditor(prepare = async (_phone: Phone, _job) => {}) {
  const phone = await Phone.launch({ now: '12:00' });
  await prepare(phone, await phone.addJob());
  await renderApp(phone);
  await press('Jobs', /^Cafe/);
  return phone;
}

const addPastShift = (phone: Phone, job) =>
  phone.addShift(job, '2027-01-12 09:00', '2027-01-12 11:00');

test('a new job takes the locale’s currency', async () => {
  await renderApp(await Phone.launch({ locale: { currencyCode: 'CHF' } }));
  await press('Add your first job');
  expect(getControl('Currency, CHF')).toBeOnTheScreen();
});

test.each([
  ['Name', '', 'Enter a name for this job.'],
  ['Name', 'bar', 'Another active job has this name. Choose a different one.'],
  ['Hourly rate', '12.345', 'Enter an amount in this currency, such as 12.50.'],
  ['Weekly limit', '745', 'A limit can be from 0.25 to 744 hours.'],
])('%s "%s" is refused at the field', async (label, text, message) => {
  await openCafeEditor((phone) => phone.addJob({ name: 'Bar' }));
  await typeText(label, text);
  await press('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('leaving with changes asks, and Keep editing keeps them', async () => {
  await openCafeEditor();
  await typeText('Name', 'Bistro');
  await press('Close', 'Keep editing');
  expect(screen.getByDisplayValue('Bistro')).toBeOnTheScreen();
});

test('Discard leaves without saving', async () => {
  const phone = await openCafeEditor();
  await typeText('Name', 'Bistro');
  await press('Close', 'Discard');
  expect([screen.queryByText('Edit job'), phone.overview.jobs[0].name]).toEqual([null, 'Cafe']);
});

test('deleting says how many shifts go with the job', async () => {
  await openCafeEditor(addPastShift);
  await press('Delete');
  expect(screen.getByText(/Its 1 shift is deleted with it/)).toBeOnTheScreen();
});

test('a deleted job’s shifts leave History, even if it was already open', async () => {
  const phone = await Phone.launch();
  await addPastShift(phone, await phone.addJob());
  await renderApp(phone);
  await press('History', 'Reports', 'Jobs', /^Cafe/, 'Delete', 'Delete job', 'History');
  expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
});

test('archiving a running job asks, then stops its shift', async () => {
  const phone = await openCafeEditor((target, job) => target.addShift(job, '09:00', null));
  await press('Archive', 'Stop and archive');
  expect([phone.overview.jobs[0].archived, (await phone.listShifts())[0].state]).toEqual([
    true,
    'completed',
  ]);
});

test('an archived job leaves Today and can be brought back', async () => {
  await openCafeEditor();
  await press('Archive', 'Today');
  expect(screen.getByText('No active jobs')).toBeOnTheScreen();
  await press('Jobs', 'Archived', 'Cafe', 'Unarchive', 'Today');
  expect(getControl('Start Cafe')).toBeOnTheScreen();
});

describe('saving the first limit', () => {
  async function saveLimit(prepare) {
    const phone = await openCafeEditor(async (target) => prepare(target.services));
    await typeText('Daily limit', '7:30');
    await press('Save');
    return phone;
  }

  test('asks for notifications', async () => {
    const phone = await saveLimit(({ notifier }) => (notifier.status = 'undetermined'));
    expect(phone.services.notifier.requestCount).toBe(1);
  });

  test('shows its progress even if they are denied', async () => {
    await saveLimit(({ notifier }) =>
      Object.assign(notifier, { status: 'undetermined', answer: 'denied' }),
    );
    expect(screen.getByText('7:30 left')).toBeOnTheScreen();
  });

  test('asks for exact alarms where they are off', async () => {
    const openSettings = jest.fn();
    await saveLimit(
      (services) => (services.exactAlarms = { getStatus: () => 'denied', openSettings }),
    );
    await press('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

test('a raise can be applied to earlier shifts after seeing the difference', async () => {
  const phone = await openCafeEditor(addPastShift);
  await typeText('Hourly rate', '22');
  await press('Save', 'Apply to earlier shifts');
  expect(screen.getByText('+€4.00')).toBeOnTheScreen();
  await press('Update 1 shift');
  expect(await phone.listShifts()).toMatchObject([{ rateMinorSnapshot: 2200 }]);
});

describe('pay rules', () => {
  test('overtime reads as a sentence with a worked example', async () => {
    await openCafeEditor();
    await press('Pay rules', 'Overtime');
    await typeText('Hours in a day', '8');
    await typeText('Hours in a week', '');
    expect(screen.getByText('1.5× pay after 8 hours in a day.')).toBeOnTheScreen();
    expect(
      screen.getByText('A day of 10 hours pays €200.00 + €20.00 overtime = €220.00.'),
    ).toBeOnTheScreen();
  });

  test('are saved with the job', async () => {
    const phone = await openCafeEditor();
    await press(
      'Pay rules',
      'Overtime',
      'Done',
      'Unpaid break',
      'Done',
      'Rounding',
      'Up',
      'Done',
      'Pay period',
      'Twice a month',
      'Done',
      'Add a premium',
      'Saturday',
    );
    await pickValue('From', '21:00');
    await press('Done');
    await toggleSwitch('Also on overtime hours', false);
    await press(/^Back$/, 'Save');
    expect(phone.overview.jobs[0]).toMatchObject({
      payPeriod: { kind: 'semimonthly' },
      payRules: {
        overtime: { multiplierPercent: 150, weeklyAfterMin: 2400 },
        autoBreak: { afterMin: 360, breakMin: 30 },
        rounding: { mode: 'up', stepMin: 15 },
        premiums: [
          {
            kind: 'percent',
            amount: 2500,
            weekdays: [1, 2, 3, 4, 5, 7],
            startMin: 1260,
            endMin: 360,
          },
        ],
        premiumsApplyToOvertime: false,
      },
    });
  });

  test('turning off the last one leaves a job without rules', async () => {
    const phone = await openCafeEditor();
    await press('Pay rules', 'Rounding', 'Done', 'Rounding', 'Turn off', /^Back$/, 'Save');
    expect(phone.overview.jobs[0].payRules).toBeNull();
  });

  test('an invalid value is explained at its field', async () => {
    await openCafeEditor();
    await press('Pay rules', 'Overtime');
    await typeText('Pay multiplier', '0.5');
    expect(screen.getByText('Enter a number from 1.01 to 10.')).toBeOnTheScreen();
  });
});
