import { Phone } from './phone';

async function launchWithShift(start: string | null, breaks = []) {
  const phone = await Phone.launch({ now: '12:00' });
  await phone.addJob({ name: 'Tutoring' });
  await phone.addJob({ name: 'Bar', lastUsedAt: 1 });
  await phone.addJob({ name: 'Old', lastUsedAt: 3, archived: true });
  const cafe = await phone.addJob({ limitDailyMin: 360, lastUsedAt: 2 });
  if (start) await phone.addShift(cafe, start, null, { breaks });
  return phone;
}

/** Each function returns a phone, at 12:00, whose widget is in that state. */
export const WIDGET_STATES = {
  noJobs: () => Phone.launch(),
  idle: () => launchWithShift(null),
  running: () => launchWithShift('09:00'),
  onBreak: () => launchWithShift('09:00', [['11:00', null]]),
  overLimit: () => launchWithShift('05:00'),
  needsReview: () => launchWithShift('2027-01-01 09:00'),
  async expired() {
    const phone = await launchWithShift('09:00');
    await phone.endTrial();
    return phone;
  },
};
