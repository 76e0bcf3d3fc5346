import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { createStoreBilling, PRODUCT_IDS } from '../../lib/platform/billing';

const createBilling = (store) =>
  createStoreBilling({ listOwnedProducts: async () => [], ...store }, new ManualClock(1000, 'UTC'));
const createOwned = (planId: string, fields = {}) => ({
  productId: PRODUCT_IDS[planId],
  isPending: false,
  ...fields,
});

test('lists only the plans that the store prices', async () => {
  const listProducts = async () => [
    { productId: PRODUCT_IDS.lifetime, displayPrice: '39,99 €' },
    { productId: 'other', displayPrice: '1 €' },
  ];
  expect(await createBilling({ listProducts }).getPlans()).toEqual([
    { id: 'lifetime', displayPrice: '39,99 €' },
  ]);
});

test.each([
  [[], 'expired'],
  [[createOwned('monthly')], 'monthly'],
  [[createOwned('monthly'), createOwned('lifetime')], 'lifetime'],
  [[createOwned('annual', { isPending: true })], 'expired'],
  [[{ productId: 'other', isPending: false }], 'expired'],
])('owning %j gives %s', async (products, entitlement) => {
  expect(await createBilling({ listOwnedProducts: async () => products }).getEntitlement()).toEqual(
    { entitlement, checkedAt: 1000 },
  );
});

test('a store error rejects instead of answering', async () => {
  await expect(
    createBilling({
      listOwnedProducts: () => Promise.reject(new Error('offline')),
    }).getEntitlement(),
  ).rejects.toThrow('offline');
});

test.each([
  ['purchased', 'purchased'],
  ['pending', 'pending'],
  ['cancelled', 'cancelled'],
  ['failed', 'refused'],
  ['alreadyOwned', 'pending'],
])('the status %s with nothing owned is the outcome %s', async (status, expected) => {
  expect(await createBilling({ purchase: async () => status }).purchase('annual')).toBe(expected);
});

test.each(['unverified', 'networkError'])('the status %s grants nothing', async (status) => {
  await expect(createBilling({ purchase: async () => status }).purchase('annual')).rejects.toThrow(
    status,
  );
});

test('a check acknowledges paid purchases, and not pending ones', async () => {
  const acknowledge = jest.fn().mockResolvedValue(undefined);
  const products = [
    createOwned('annual', { unacknowledgedToken: 'paid' }),
    createOwned('lifetime', { isPending: true, unacknowledgedToken: 'pending' }),
  ];
  await createBilling({ acknowledge, listOwnedProducts: async () => products }).getEntitlement();
  expect(acknowledge.mock.calls).toEqual([['paid']]);
});

test('a failed acknowledgement does not withhold a paid plan', async () => {
  const store = {
    acknowledge: () => Promise.reject(new Error('offline')),
    listOwnedProducts: async () => [createOwned('annual', { unacknowledgedToken: 'paid' })],
  };
  expect((await createBilling(store).getEntitlement()).entitlement).toBe('annual');
});
