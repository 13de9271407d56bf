import { listPreparationChoices } from '@/lib/incoming/stages';

test.each([
  [15, [10, 15, 25, 40]],
  [30, [10, 15, 30, 40]],
  [90, [10, 15, 25, 90]],
])('the preparation choices include a usual time of %d minutes', (usualMinutes, expected) => {
  expect(listPreparationChoices(usualMinutes)).toEqual(expected);
});
