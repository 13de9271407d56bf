import { createLine, estimateSubtotal, isLineOrderable, mergeLines, toggleChoice } from '@/lib/cart/lines';
import { createOptionGroup, createProduct } from '@/tests/support/catalogFactories';

const SIZE = createOptionGroup({ small: '0.00', large: '0.20' });
const EXTRAS = createOptionGroup(
  { onion: '1.00', sauce: '2.00', lentils: '3.00' },
  { is_required: false, max_choice_count: 2 },
);
const PRODUCT = createProduct({ price_egp: '0.10', options: [SIZE, EXTRAS] });

test('lines with the same choices in another order merge', () => {
  const lines = [
    ['small', 'onion'],
    ['onion', 'small'],
  ].map((choiceIds) => createLine(PRODUCT, { choiceIds }));

  expect(mergeLines(lines).map((line) => line.quantity)).toEqual([2]);
});

test('lines with different notes stay apart', () => {
  expect(mergeLines([createLine(PRODUCT), createLine(PRODUCT, { note: 'No salt' })])).toHaveLength(2);
});

test('a merged quantity stops at 99', () => {
  expect(mergeLines([createLine(PRODUCT, { quantity: 99 }), createLine(PRODUCT)])[0]?.quantity).toBe(99);
});

test('the subtotal includes choices without a floating-point error', () => {
  expect(estimateSubtotal([createLine(PRODUCT, { choiceIds: ['large'], quantity: 3 })])).toBe(0.9);
});

test.each([
  ['replaces a single choice', ['small', 'onion'], SIZE, 'large', ['onion', 'large']],
  ['keeps a required single choice', ['small'], SIZE, 'small', ['small']],
  ['deselects an optional choice', ['onion'], EXTRAS, 'onion', []],
  ['stops at the maximum', ['onion', 'sauce'], EXTRAS, 'lentils', ['onion', 'sauce']],
])('toggleChoice %s', (_, choiceIds, group, choiceId, expected) => {
  expect(toggleChoice(choiceIds, group, choiceId)).toEqual(expected);
});

test.each([
  [['small'], true],
  [[], false],
  [['small', 'large'], false],
  [['small', 'deleted'], false],
])('a line with choices %j has isLineOrderable %s', (choiceIds, expected) => {
  expect(isLineOrderable(createLine(PRODUCT, { choiceIds }))).toBe(expected);
});
