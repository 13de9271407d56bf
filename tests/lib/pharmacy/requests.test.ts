import { splitMedicineNames } from '@/lib/pharmacy/requests';

test('names are split at line breaks and commas, but not inside a strength', () => {
  expect(splitMedicineNames('Concor 2,5 mg, Aspirin\n\nبنادول، Aspirin')).toEqual([
    'Concor 2,5 mg',
    'Aspirin',
    'بنادول',
  ]);
});
