import { buildOfferInput, createOfferLine, estimateOfferTotal, type OfferLineValues } from '@/lib/pharmacy/offerForm';

function createLine(values: Partial<OfferLineValues>): OfferLineValues {
  return { ...createOfferLine('Concor'), ...values };
}

test('the total reads Arabic digits and skips unavailable lines', () => {
  const lines = [createLine({ unit_price: '٤٨٫٥', quantity: 2 }), createLine({ availability: 'unavailable' })];

  expect(estimateOfferTotal(lines)).toBe(97);
});

test.each(['', '1,250', 'free'])('a price of "%s" shows no total', (price) => {
  expect(estimateOfferTotal([createLine({ unit_price: '10' }), createLine({ unit_price: price })])).toBeUndefined();
});

test('the hidden price of an unavailable line is not sent', () => {
  const lines = [createLine({ availability: 'unavailable', unit_price: 'x' })];

  expect(buildOfferInput({ lines, validity_minutes: 30, note: '' }).lines[0]?.unit_price).toBeNull();
});
