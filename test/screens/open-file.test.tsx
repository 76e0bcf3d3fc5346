import { screen } from '@testing-library/react-native';
import { shareBackup } from '../../lib/actions/backup';
import {
  getControl,
  pickValue,
  press,
  renderApp,
  toggleSwitch,
  typeText,
} from '../support/app-driver';
import { parseTime } from '../support/builders';
import { readFixture } from '../support/import-csv';
import { Phone } from '../support/phone';

const SHOP_CSV = 'Date,Job,Start,End,Rate\n2025-03-17,Shop,09:00,10:00,15';

async function openFileIn(phone: Phone, content: string | Uint8Array) {
  phone.offerFile('file', content);
  await renderApp(phone);
  await press('Settings', 'Restore or import', 'Choose a file');
  return phone;
}

const openFile = async (content) => openFileIn(await Phone.launch(), content);

test('the preview shows totals and skipped rows, and writes nothing', async () => {
  const phone = await openFile(readFixture('hourstracker-comma.csv'));
  for (const text of [
    'Gärtnerei (new)',
    /2 shifts · 20 May – 22 May 2025/,
    'Line 6',
    'It overlaps another shift of the same job.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(await phone.listShifts()).toEqual([]);
});

test('an import ends on Today with the new job', async () => {
  await openFile(SHOP_CSV);
  await press('Import 1 shift');
  expect(getControl('Start Shop')).toBeOnTheScreen();
});

test('the assumed zone and currency can be changed', async () => {
  const phone = await openFile(SHOP_CSV);
  await press('Time zone');
  await typeText('Search by city or region', 'new york');
  await press('America/New York', 'Currency');
  await typeText('Search by code or name', 'CAD');
  await press('CAD', 'Import 1 shift');
  expect(await phone.listShifts()).toMatchObject([
    { startUtc: parseTime('2025-03-17 09:00', 'America/New_York'), currencySnapshot: 'CAD' },
  ]);
});

test('an ambiguous date is asked about', async () => {
  const phone = await openFile('Date,Job,Start,End\n03/04/2025,Shop,09:00,10:00');
  await press('4 March 2025', 'Import 1 shift');
  expect(await phone.listShifts()).toMatchObject([{ startUtc: parseTime('2025-03-04 09:00') }]);
});

test('text that is not UTF-8 says how to save it', async () => {
  await openFile(Buffer.from('Job,Start,End\nCaf\xe9,1,2', 'latin1'));
  expect(screen.getByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

describe('a restore', () => {
  async function openBackupWithExtraShift() {
    const phone = await Phone.launch({ now: '12:00' });
    await phone.addShift(await phone.addJob({ name: 'Bar' }), '09:00', null);
    return openFileIn(phone, readFixture('backup-version-1.json'));
  }

  test('stops the active shift and keeps it by default', async () => {
    const phone = await openBackupWithExtraShift();
    await press(/^Restore$/, 'Replace and restore');
    expect((await phone.listShifts()).map(({ state }) => state)).toEqual([
      'completed',
      'completed',
      'completed',
    ]);
  });

  test('warns when the shifts that it lacks will be deleted', async () => {
    await openBackupWithExtraShift();
    await toggleSwitch('Keep 1 shift that the backup lacks', false);
    expect(screen.getByText('1 shift that the backup lacks will be deleted.')).toBeOnTheScreen();
  });

  test('changes nothing if it is cancelled', async () => {
    const phone = await openBackupWithExtraShift();
    await press(/^Restore$/, 'Cancel');
    expect(await phone.listShifts()).toMatchObject([{ state: 'running' }]);
  });

  test('asks for the end of a shift that was active in the backup', async () => {
    const source = await Phone.launch();
    await source.start(await source.addJob());
    await shareBackup(source.runtime);
    const phone = await openFileIn(
      await Phone.launch({ now: '2027-01-20 09:00' }),
      source.services.files.sharedTexts[0].text,
    );
    await press(/^Restore$/);
    await pickValue('End time', '15:00');
    await press('Stop at this time');
    expect(await phone.listShifts()).toMatchObject([{ endUtc: parseTime('15:00') }]);
  });
});
