import { screen, within } from '@testing-library/react-native';
import { press, renderApp } from '../support/app-driver';
import { Phone } from '../support/phone';

const getFigure = (label: string) => within(screen.getByText(label).parent);

test('check 7: a report totals only the chosen job in the chosen month', async () => {
  const phone = await Phone.launch();
  const cafe = await phone.addJob();
  const tutoring = await phone.addJob({ name: 'Tutoring' });
  await phone.addShift(cafe, '2026-12-30 09:00', '2026-12-30 17:00');
  await phone.addShift(cafe, '2027-01-04 09:00', '2027-01-04 11:00');
  await phone.addShift(cafe, '2027-01-05 09:00', '2027-01-05 10:30');
  await phone.addShift(tutoring, '2027-01-05 14:00', '2027-01-05 19:00');
  await renderApp(phone);

  await press('Reports', 'This month', 'Choose jobs', 'Cafe', 'Done');

  expect(getFigure('Worked').getByText('3:30')).toBeOnTheScreen();
  expect(getFigure('Earned').getByText('€70.00')).toBeOnTheScreen();
});

test('check 8: each currency has its own earnings line', async () => {
  const phone = await Phone.launch();
  await phone.addShift(await phone.addJob(), '2027-01-04 09:00', '2027-01-04 11:00');
  await phone.addShift(
    await phone.addJob({ name: 'Studio', currency: 'USD', hourlyRateMinor: 5500 }),
    '2027-01-05 09:00',
    '2027-01-05 10:00',
  );
  await renderApp(phone);

  await press('Reports');

  const lines = getFigure('Earned').getAllByText(/\d/);
  expect(lines.map(({ props }) => props.children)).toEqual(['€40.00', 'US$55.00']);
});

test('check 9: the CSV export has the documented header and rows', async () => {
  const phone = await Phone.launch();
  const cafe = await phone.addJob();
  await phone.addShift(cafe, '2027-01-04 09:00', '2027-01-04 11:00', {
    breaks: [['2027-01-04 10:00', '2027-01-04 10:30']],
  });
  await phone.addShift(cafe, '2027-01-05 22:30', '2027-01-06 06:30', { note: 'Stock, late' });
  await renderApp(phone);

  await press('Reports', 'Export', 'CSV', 'Share CSV');

  const lines = [
    '\uFEFFDate,Job,Start,End,Break,Worked,Hours,Rate,Currency,Earnings,Note,Start UTC,End UTC,Extra pay',
    '2027-01-04,Cafe,09:00,11:00,0:30,1:30,1.5000,20.00,EUR,30.00,,2027-01-04T08:00:00Z,2027-01-04T10:00:00Z,0.00',
    '2027-01-05,Cafe,22:30,24:00,0:00,1:30,1.5000,20.00,EUR,30.00,"Stock, late",2027-01-05T21:30:00Z,2027-01-05T23:00:00Z,0.00',
    '2027-01-06,Cafe,00:00,06:30,0:00,6:30,6.5000,20.00,EUR,130.00,"Stock, late",2027-01-05T23:00:00Z,2027-01-06T05:30:00Z,0.00',
  ];
  expect(phone.services.files.sharedTexts).toEqual([
    {
      fileName: 'Hourwick-Cafe-2027-01-01-to-2027-01-31.csv',
      format: 'csv',
      text: `${lines.join('\r\n')}\r\n`,
    },
  ]);
});
