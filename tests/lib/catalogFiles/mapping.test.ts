import { assignColumn, getMissingColumn } from '@/lib/catalogFiles/mapping';

test('assigning a column takes it from the file column that had it', () => {
  expect(assignColumn(['name_ar', 'price_egp', 'ignored'], 2, 'price_egp')).toEqual([
    'name_ar',
    'ignored',
    'price_egp',
  ]);
});

test('a barcode can stand in for the name', () => {
  expect(getMissingColumn(['barcode', 'price_egp'])).toBeNull();
});

test('the name is asked for before the price', () => {
  expect(getMissingColumn(['section'])).toBe('name');
});
