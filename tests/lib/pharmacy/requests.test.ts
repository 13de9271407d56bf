import { shortenBarcode, splitMedicineNames } from '@/lib/pharmacy/requests';

test.each([
  ['06223000000014', '6223000000014'],
  ['00000096385074', '96385074'],
  ['16223000000011', '16223000000011'],
])('GTIN %s is shown as %s', (gtin, expected) => {
  expect(shortenBarcode(gtin)).toBe(expected);
});

test('names are split at line breaks and commas, but not inside a strength', () => {
  expect(splitMedicineNames('Concor 2,5 mg, Aspirin\n\nبنادول، Aspirin')).toEqual([
    'Concor 2,5 mg',
    'Aspirin',
    'بنادول',
  ]);
});
