import { createLocalBilling } from '@/services/billing/local';

function openShop(at = '2027-01-31T10:00:00Z', locale = { language: 'en', tag: 'en-US' }) {
  const shop = { at: Date.parse(at), receipt: null, heard: [], billing: undefined };
  shop.billing = createLocalBilling({
    readReceipt: async () => shop.receipt,
    writeReceipt: async (receipt) => void (shop.receipt = receipt),
    now: () => shop.at,
    locale: () => locale,
  });
  shop.billing.on('entitlementChanged', (entitlement) => shop.heard.push(entitlement));
  return shop;
}

test.each([
  ['plus.monthly', '2027-02-28'],
  ['plus.yearly', '2028-01-31'],
])('%s bought on 31 January lasts until %s', async (productId, lastDay) => {
  const shop = openShop();
  expect(await shop.billing.purchase(productId)).toBe('purchased');
  const entitlement = await shop.billing.restore();
  expect(shop.heard).toEqual([entitlement]);
  expect(entitlement).toMatchObject({ plusActive: true, productId });
  expect(new Date(entitlement.expiresAt).toISOString()).toContain(lastDay);
  shop.at = entitlement.expiresAt - 1;
  expect((await shop.billing.getEntitlement()).plusActive).toBe(true);
  shop.at++;
  expect((await shop.billing.getEntitlement()).plusActive).toBe(false);
});

test('a cancelled, failed or unknown purchase changes nothing', async () => {
  const shop = openShop();
  await expect(shop.billing.purchase('plus.forever')).rejects.toThrow('plus.forever');
  shop.billing.answerWith('cancel');
  expect(await shop.billing.purchase('plus.monthly')).toBe('cancelled');
  shop.billing.answerWith('fail');
  await expect(shop.billing.purchase('plus.monthly')).rejects.toThrow();
  expect(shop).toMatchObject({ receipt: null, heard: [] });
});

test.each([
  ['en', 'en-US', '$2.99'],
  ['tr', 'tr-TR', '₺79,99'],
  ['ko', 'ko-KR', '₩4,400'],
])('prices in %s are localised', async (language, tag, price) => {
  const products = await openShop(undefined, { language, tag }).billing.getProducts();
  expect(products).toMatchObject([{ period: 'monthly', price }, { period: 'yearly' }]);
});
