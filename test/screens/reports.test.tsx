import { fireEvent, screen, within } from '@testing-library/react-native';
import { loadSampleData } from '../../dev/sample-data/load-sample-data';
import { buildYears } from '../../dev/sample-data/scenarios';
import { getControl, perform, pickValue, press, renderApp, typeText } from '../support/app-driver';
import { Phone } from '../support/phone';

let phone: Phone;
const expectWorked = (text: string) =>
  expect(within(screen.getByText('Worked').parent).getByText(text)).toBeOnTheScreen();

beforeEach(async () => {
  phone = await Phone.launch({ now: '12:00' });
  const cafe = await phone.addJob({ payPeriod: { kind: 'monthly', firstDayOfMonth: 15 } });
  const old = await phone.addJob({ name: 'Old', archived: true, hourlyRateMinor: 3333 });
  await phone.addShift(cafe, '2026-12-10 09:00', '2026-12-10 17:00');
  await phone.addShift(cafe, '2026-12-20 09:00', '2026-12-20 13:00');
  await phone.addShift(old, '2027-01-05 09:00', '2027-01-05 11:00');
  await phone.addShift(cafe, '2027-01-12 09:00', '2027-01-12 10:00');
  await phone.addShift(cafe, '11:30', null);
  await renderApp(phone);
  await press('Reports');
});

test.each([
  ['This week', '1:30'],
  ['This month', '3:30'],
  ['Last month', '12:00'],
  ['Last 30 days', '7:30'],
])('%s totals %s, with archived jobs and the active shift', async (chip, expected) => {
  await press(chip);
  expectWorked(expected);
});

test('an arrow steps to the previous week', async () => {
  await press('This week', 'Previous period');
  expectWorked('2:00');
});

test('a custom range includes both dates', async () => {
  await press('Custom');
  await pickValue('From', '2026-12-20');
  await pickValue('To', '2027-01-05');
  await press('Show report');
  expectWorked('6:00');
});

test('with one job selected, its pay period steps back', async () => {
  await press('Choose jobs', /^Cafe$/, 'Done', 'Pay period', 'Previous period');
  expectWorked('8:00');
});

test('a tapped bar is read out', async () => {
  const chart = screen.getByRole('slider', { name: 'Hours by day' });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 310 } } });
  await fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 45 } });
  expect(chart).toHaveAccessibilityValue({ text: /Tue,? 5 Jan, 2 hours/ });
});

test('a day opens its shifts', async () => {
  await press(/Tue,? 5 Jan/);
  expect(getControl('Old, 2 hours')).toBeOnTheScreen();
});

test('a ten-year range does not render every day', async () => {
  await perform(() => phone.run(loadSampleData, (context) => buildYears(context, 10)));
  await press('Custom');
  await pickValue('From', '2017-01-01');
  await press('Show report');
  expect(screen.getAllByText(/^\w{3},? \d+ \w{3}/).length).toBeLessThan(40);
});

describe('the Export sheet', () => {
  test('totals completed shifts only, and says so', async () => {
    await press('Export');
    expect(screen.getByText('January 2027 · 2 jobs · 3:00')).toBeOnTheScreen();
    expect(screen.getByText('Your running shift isn’t included.')).toBeOnTheScreen();
  });

  test('leaves a deselected job and its rate out of the file', async () => {
    await press('Export', /^Old$/, 'Share PDF');
    expect(phone.services.files.sharedPdfs[0].html).not.toMatch(/Old|33\.33/);
  });

  test('remembers the From name', async () => {
    await press('Export');
    await typeText('From', 'Studio North');
    await press('Share PDF', 'Export');
    expect(screen.getByDisplayValue('Studio North')).toBeOnTheScreen();
  });

  test('shows a failure', async () => {
    jest.spyOn(phone.services.files, 'sharePdf').mockRejectedValue(new Error('No space'));
    await press('Export', 'Share PDF');
    expect(screen.getByText(/The file couldn’t be created/)).toBeOnTheScreen();
  });

  test('explains an empty range', async () => {
    await press('Last month', 'Previous period', 'Export');
    expect(screen.getByText(/no finished shifts in this period/)).toBeOnTheScreen();
  });
});
