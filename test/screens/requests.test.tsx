import { screen } from '@testing-library/react-native';
import { getControl, perform, press, renderApp } from '../support/app-driver';
import { Phone } from '../support/phone';

let phone: Phone;
const openLink = (url: string) =>
  perform(() => phone.services.system.linkListeners.forEach((listener) => listener(url)));

beforeEach(async () => {
  phone = await Phone.launch({ now: '12:00' });
  await phone.addJob();
  await phone.addJob({ name: 'Bar' });
});

test('a start link asks and writes nothing', async () => {
  await renderApp(phone);
  await openLink('hourwick://start?job=cafe');
  expect(screen.getByText('Start Cafe?')).toBeOnTheScreen();
  expect(await phone.listShifts()).toEqual([]);
});

test('a confirmed start link starts the job', async () => {
  await renderApp(phone);
  await openLink('hourwick://start?job=cafe');
  await press('Start shift');
  expect(getControl('Cafe is running')).toBeOnTheScreen();
});

test('the link that launched the app opens its page', async () => {
  phone.services.system.launchLink = 'hourwick://paywall';
  await renderApp(phone);
  expect(screen.getByText('Keep every hour counted')).toBeOnTheScreen();
});

test('a new-job link keeps the pay rules of the job being edited', async () => {
  await renderApp(phone);
  for (const name of ['Jobs', 'Cafe', 'Pay rules', 'Rounding', 'Done']) await press(name);
  await openLink('hourwick://new-job');
  await press('Save');
  expect(phone.overview.jobs.find(({ name }) => name === 'Cafe').payRules.rounding).not.toBeNull();
});

test('a shortcut with an unknown job asks "Which job?" once the UI mounts', async () => {
  await phone.sendCommand('start::Bakery', 'shortcut');
  await renderApp(phone);
  expect(screen.getByText('Which job?')).toBeOnTheScreen();
  await press('Bar');
  expect(getControl('Bar is running')).toBeOnTheScreen();
});

test('a shortcut shows today’s time on screen', async () => {
  await renderApp(phone);
  await perform(() => phone.sendCommand('report::', 'shortcut'));
  expect(screen.getByText('You haven’t worked yet today.')).toBeOnTheScreen();
});

test('a tapped limit alert opens Today', async () => {
  await renderApp(phone);
  await press('Settings');
  await perform(() => phone.services.notifier.tap('limit:job:day:2027-01-14'));
  expect(getControl('Start Cafe')).toBeOnTheScreen();
});

test('a tapped reminder opens "When did you finish?"', async () => {
  await phone.addShift(phone.overview.jobs[0], '2027-01-13 20:00', null);
  await renderApp(phone);
  await perform(() => phone.services.notifier.tap('still-working'));
  expect(screen.getByText('When did you finish?')).toBeOnTheScreen();
});
