import { formatBarcode } from '@/lib/text';

test.each([
  ['06223000000014', '6223000000014'],
  ['00096619663712', '096619663712'],
  ['00000096385074', '96385074'],
  ['16223000000011', '16223000000011'],
])('GTIN %s is shown as %s', (gtin, expectedText) => {
  expect(formatBarcode(gtin)).toBe(expectedText);
});
