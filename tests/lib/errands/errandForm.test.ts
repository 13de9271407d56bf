import { buildInitialErrand } from '@/lib/errands/errandForm';

const DRAFT = { request_text: 'Milk', store_text: '', store_location: null, budget_egp: '100' };

test.each([
  ['starts a list', null, 'Bread', 'Bread'],
  ['is added to a draft', DRAFT, 'Bread', 'Milk\nBread'],
  ['is not added twice', DRAFT, 'Milk', 'Milk'],
  ['is optional', DRAFT, undefined, 'Milk'],
])('the text parameter %s', (_, draft, text, expected) => {
  expect(buildInitialErrand(draft, text).request_text).toBe(expected);
});
