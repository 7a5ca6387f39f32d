import { PRODUCTS } from '../../../src/platform/billing/products';
import { createStoreBilling } from '../../../src/platform/billing/storeBilling';
import { createFakeNativeEvent } from '../fakeNativeEvent';

const [MONTHLY, ANNUAL] = PRODUCTS;
const PURCHASE = { id: '2000001', proof: 'proof', state: 'purchased' };

function createBilling({
  os = 'android',
  products = [],
  purchases = [],
  result,
} = {}) {
  const store = {
    getProducts: async () => products,
    purchase: async () => result,
    getPurchases: async () => purchases,
    synchronizePurchases: jest.fn(),
    finishPurchase: jest.fn(),
    onPurchaseUpdated: createFakeNativeEvent(),
  };
  const billing = createStoreBilling(store, os);
  const updates = [];
  billing.subscribeToPurchases(update => updates.push(update));
  return { billing, store, updates };
}

test('lists monthly before annual, whatever order the store uses', async () => {
  const { billing } = createBilling({
    products: [{ id: ANNUAL.id }, { id: MONTHLY.id }],
  });
  expect(await billing.getPackages()).toEqual([MONTHLY, ANNUAL]);
});

test('rejects when the store has no products', async () => {
  await expect(createBilling().billing.getPackages()).rejects.toThrow(
    'none of the',
  );
});

test('returns the proof of a completed purchase without finishing it', async () => {
  const { billing, store } = createBilling({
    os: 'ios',
    result: { status: 'completed', purchase: PURCHASE },
  });
  expect(await billing.purchase(MONTHLY.id, 'account')).toEqual({
    status: 'purchased',
    purchase: { store: 'app_store', proof: 'proof' },
  });
  expect(store.finishPurchase).not.toHaveBeenCalled();
});

test.each([
  [
    { status: 'completed', purchase: { ...PURCHASE, state: 'pending' } },
    'pending',
  ],
  [
    { status: 'completed', purchase: { ...PURCHASE, state: 'suspended' } },
    'failed',
  ],
  [{ status: 'completed' }, 'failed'],
  [{ status: 'pending' }, 'pending'],
  [{ status: 'cancelled' }, 'cancelled'],
  [{ status: 'already_owned' }, 'failed'],
])('gives no proof for %j', async (result, expectedStatus) => {
  const { billing } = createBilling({ result });
  expect(await billing.purchase(MONTHLY.id, 'account')).toEqual({
    status: expectedStatus,
  });
});

test('returns the existing subscription when it is already owned', async () => {
  const { billing } = createBilling({
    result: { status: 'already_owned' },
    purchases: [PURCHASE],
  });
  expect(await billing.purchase(MONTHLY.id, 'account')).toMatchObject({
    purchase: { store: 'google_play', proof: 'proof' },
  });
});

test.each(['pending', 'suspended', 'revoked'])(
  'a %s purchase is not an entitlement',
  async state => {
    const { billing } = createBilling({ purchases: [{ ...PURCHASE, state }] });
    expect(await billing.getEntitlement()).toBeNull();
  },
);

test('synchronises with the store on restore only', async () => {
  const { billing, store } = createBilling();
  await billing.getEntitlement();
  await billing.restore();
  expect(store.synchronizePurchases).toHaveBeenCalledTimes(1);
});

test('finishes a purchase by its store id', async () => {
  const { billing, store } = createBilling({ purchases: [PURCHASE] });
  await billing.finishPurchase(await billing.getEntitlement());
  expect(store.finishPurchase).toHaveBeenCalledWith('2000001');
});

test('does not acknowledge a purchase twice', async () => {
  const { billing, store } = createBilling({
    purchases: [{ ...PURCHASE, isAcknowledged: true }],
  });
  await billing.finishPurchase(await billing.getEntitlement());
  expect(store.finishPurchase).not.toHaveBeenCalled();
});

test('reports a pending purchase only once it completes', () => {
  const { store, updates } = createBilling();
  store.onPurchaseUpdated.emit({ ...PURCHASE, state: 'pending' });
  store.onPurchaseUpdated.emit(PURCHASE);
  expect(updates).toEqual([{ store: 'google_play', proof: 'proof' }]);
});

test('returns an unacknowledged purchase before an acknowledged one', async () => {
  const { billing } = createBilling({
    purchases: [{ ...PURCHASE, proof: 'old', isAcknowledged: true }, PURCHASE],
  });
  expect(await billing.getEntitlement()).toMatchObject({ proof: 'proof' });
});
