import { parseLink } from '../../lib/actions/app-request';
import { loadCommandNotice } from '../../lib/actions/queries';
import { startShift } from '../../lib/actions/start-shift';
import { parseTime } from '../support/builders';
import { Phone } from '../support/phone';

let phone: Phone;
let cafe;
let bar;
const speak = (target: string) => phone.sendCommand(target, 'voice');
const getNotice = () => phone.runtime.query(loadCommandNotice);
const writeCommand = (target: string, time: string) => {
  const command = { ...phone.createCommand(target), issuedAtMs: parseTime(time) };
  phone.services.commandInbox.write(command);
  return command;
};

beforeEach(async () => {
  phone = await Phone.launch({ now: '12:00' });
  cafe = await phone.addJob({ lastUsedAt: 1 });
  bar = await phone.addJob({ name: 'Bar: Süd', lastUsedAt: 2 });
});

describe('spoken answers', () => {
  const STATES = {
    idle: async () => {},
    running: () => phone.addShift(cafe, '08:48', null),
    'on break': () => phone.addShift(cafe, '09:00', null, { breaks: [['11:00', null]] }),
    'over 7 days': () => phone.addShift(cafe, '2027-01-01 09:00', null),
    'over the limit': async () => {
      await phone.addShift(cafe, '09:00', '11:00');
      await phone.setSettings({ allJobsWeeklyLimitMin: 60 });
    },
    expired: () => phone.endTrial(),
    'without jobs': async () => void (phone = await Phone.launch()),
  };

  test.each([
    ['idle', 'start::', 'Started Bar: Süd.'],
    ['idle', 'start::CAFE', 'Started Cafe.'],
    ['idle', 'start::bar: süd', 'Started Bar: Süd.'],
    ['idle', 'start::Bakery', 'Which job?'],
    ['idle', 'break::', 'No shift is running.'],
    ['idle', 'resume::', 'No shift is running.'],
    ['idle', 'stop::', 'No shift is running.'],
    ['idle', 'report::', 'You haven’t worked yet today.'],
    ['running', 'start::cafe', 'Cafe is already running.'],
    ['running', 'start::bar: süd', 'Cafe is running. Stop it and start Bar: Süd?'],
    ['running', 'break::', 'You’re on a break from Cafe.'],
    ['running', 'resume::', 'Cafe is already running.'],
    ['running', 'stop::', 'Stopped Cafe. You worked 3 hours 12 minutes.'],
    ['running', 'report::', 'You’ve worked 3 hours 12 minutes today, and Cafe is running.'],
    ['on break', 'break::', 'You’re already on a break from Cafe.'],
    ['on break', 'resume::', 'Back to work on Cafe.'],
    ['on break', 'report::', 'You’ve worked 2 hours today, and you’re on a break from Cafe.'],
    ['over 7 days', 'stop::', 'Open Hourwick to say when you finished Cafe.'],
    [
      'over the limit',
      'start::cafe',
      'Started Cafe. You’re 1 hour over your weekly limit of 1 hour across all jobs.',
    ],
    [
      'expired',
      'start::Bakery',
      'Hourwick is read-only until you choose a plan. Open the app to continue.',
    ],
    ['expired', 'report::', 'You haven’t worked yet today.'],
    ['without jobs', 'start::', 'You don’t have a job yet. Open Hourwick to add one.'],
  ])('when %s, "%s" answers "%s"', async (state, target, expected) => {
    await STATES[state]();
    expect((await speak(target)).text).toBe(expected);
  });

  test('a confirmed switch stops one job and starts the other', async () => {
    await STATES.running();
    const { confirmTarget } = await speak(`start::${bar.id}`);
    expect((await speak(confirmTarget)).text).toBe('Stopped Cafe and started Bar: Süd.');
  });

  test('an archived job cannot be named', async () => {
    await phone.addJob({ name: 'Old', archived: true });
    expect((await speak('start::old')).status).toBe('jobRequired');
  });
});

describe('the queue', () => {
  test('applies late commands at the time of their presses, in that order', async () => {
    const shift = await phone.addShift(cafe, '08:00', null);
    writeCommand(`stop:${shift.id}:`, '11:00');
    writeCommand(`break:${shift.id}:`, '09:00');
    writeCommand(`resume:${shift.id}:`, '09:30');
    await phone.relaunch();
    expect(await phone.listShifts()).toMatchObject([
      {
        endUtc: parseTime('11:00'),
        breaks: [{ startUtc: parseTime('09:00'), endUtc: parseTime('09:30') }],
      },
    ]);
  });

  test('does not record a command earlier than a transition that overtook it', async () => {
    const shift = await phone.addShift(cafe, '08:00', null, { breaks: [['09:00', '10:00']] });
    writeCommand(`stop:${shift.id}:`, '09:30');
    await phone.relaunch();
    expect(await phone.listShifts()).toMatchObject([{ endUtc: parseTime('10:00') }]);
  });

  test.each([
    ['11:59:00', null],
    ['11:58:59', { kind: 'late', shiftId: expect.any(String) }],
  ])('a command from %s leaves the notice %j', async (time, expected) => {
    writeCommand(`start::${cafe.id}`, time);
    await phone.relaunch();
    expect(await getNotice()).toEqual(expected);
  });

  test('ignores a replayed command', async () => {
    const command = writeCommand(`start::${cafe.id}`, '11:00');
    await phone.relaunch();
    await phone.stop();
    await phone.services.commandInbox.send(command);
    expect(await phone.listShifts()).toHaveLength(1);
  });

  test('applies a command once if the process ends before its file is deleted', async () => {
    const shift = await phone.addShift(cafe, '08:00', null);
    jest.spyOn(phone.services.commandInbox, 'deleteFile').mockImplementationOnce(() => {
      throw new Error('killed');
    });
    await phone.sendCommand(`stop:${shift.id}:`);
    await phone.relaunch();
    expect([await getNotice(), phone.services.commandInbox.files.size]).toEqual([null, 0]);
  });

  test('a stale shift id changes nothing', async () => {
    const shift = await phone.addShift(cafe, '08:00', null);
    await phone.sendCommand('stop:earlier-shift:');
    expect(await phone.listShifts()).toEqual([shift]);
  });

  test.each([
    '{"id":',
    '[]',
    '{"id":"a","source":"widget","target":"toggle::","issuedAtMs":1}',
    '{"id":"a","source":"widget","target":"stop::","issuedAtMs":"now"}',
  ])('deletes the malformed file %s and continues', async (text) => {
    phone.services.commandInbox.files.set('malformed.json', text);
    await phone.pressWidgetButton('Cafe');
    expect([phone.widget.state, phone.services.commandInbox.files.size]).toEqual(['running', 0]);
  });

  test('a refusal does not block the next command', async () => {
    writeCommand('break::', '11:59:30');
    await phone.pressWidgetButton('Cafe');
    expect(phone.widget.state).toBe('running');
  });

  test('a refused widget press is shown', async () => {
    await phone.sendCommand('start::deleted-job');
    expect(await getNotice()).toEqual({
      kind: 'refused',
      text: 'That job has been archived or deleted.',
    });
  });

  test('a storage error keeps the command for the next run', async () => {
    phone.failStatements(/^COMMIT/);
    await phone.pressWidgetButton('Cafe');
    phone.repairStorage();
    await phone.setTime('12:30');
    await phone.enterForeground();
    expect(phone.overview.activeShift.startUtc).toBe(parseTime('12:00'));
  });

  test('a pending command is applied before an action from the UI', async () => {
    writeCommand(`start::${cafe.id}`, '11:00');
    expect(await phone.execute(startShift, { jobId: bar.id })).toMatchObject({
      error: { code: 'shiftActive' },
    });
  });

  test('a press from before the trial ended is honoured afterwards', async () => {
    phone.kill();
    writeCommand(`start::${cafe.id}`, '2027-02-13 11:00');
    await phone.setTime('2027-02-13 15:00');
    await phone.relaunch();
    expect(phone.overview.activeShift.startUtc).toBe(parseTime('2027-02-13 11:00'));
  });
});

test('a widget Stop after 14 hours does not ask', async () => {
  await phone.addShift(cafe, '2027-01-13 20:00', null);
  await phone.pressWidgetButton('Stop');
  expect(phone.overview.activeShift).toBeNull();
});

test('a widget start over a limit notifies at once', async () => {
  await phone.addShift(cafe, '09:00', '11:00');
  await phone.setSettings({ allJobsWeeklyLimitMin: 60 });
  await phone.pressWidgetButton('Cafe');
  expect(phone.services.notifier.fired).toMatchObject([
    { title: 'Limit reached', atMs: parseTime('12:00') },
  ]);
});

test.each([
  ['hourwick://today', { kind: 'open', page: 'today' }],
  ['hourwick://start?job=Caf%C3%A9', { kind: 'askToStart', job: 'Café' }],
  ['hourwick://start', { kind: 'askToStart', job: null }],
  ['hourwick://command/stop', null],
  ['https://example.com/today', null],
])('the link %s requests %j', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});
