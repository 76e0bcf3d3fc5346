import { getAccess } from '../../lib/domain/access';

const DAY_MS = 86_400_000;
const TRIAL = {
  firstLaunchUtc: 0,
  hasTrialEnded: false,
  entitlement: 'trial',
  entitlementCheckedAt: 0,
};
const BUYER = { ...TRIAL, entitlement: 'annual', entitlementCheckedAt: 100 * DAY_MS };

test.each([
  ['the first launch', TRIAL, 0, { kind: 'trial', daysLeft: 30 }],
  ['the last millisecond of the trial', TRIAL, 30 * DAY_MS - 1, { kind: 'trial', daysLeft: 1 }],
  ['the end of the trial', TRIAL, 30 * DAY_MS, { kind: 'expired' }],
  [
    'a store that owns nothing during the trial',
    { ...TRIAL, entitlement: 'expired' },
    DAY_MS,
    { kind: 'trial', daysLeft: 29 },
  ],
  [
    'a clock set back after the trial',
    { ...TRIAL, hasTrialEnded: true },
    DAY_MS,
    { kind: 'expired' },
  ],
  ['exactly 7 days offline', BUYER, 107 * DAY_MS, { kind: 'paid', planId: 'annual' }],
  ['over 7 days offline', BUYER, 107 * DAY_MS + 1, { kind: 'unconfirmed', planId: 'annual' }],
  [
    'an unconfirmed purchase during the trial',
    { ...BUYER, entitlementCheckedAt: 0 },
    20 * DAY_MS,
    { kind: 'trial', daysLeft: 10 },
  ],
])('access at %s', (_name, license, now, expected) => {
  expect(getAccess(license, now)).toEqual(expected);
});
