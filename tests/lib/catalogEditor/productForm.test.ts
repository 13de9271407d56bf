import { buildNewProductValues, buildProductBody, EMPTY_OPTION_GROUP } from '@/lib/catalogEditor/productForm';

const VALUES = buildNewProductValues('section-1', '');

test('a blank barcode is sent as null', () => {
  expect(buildProductBody({ ...VALUES, barcode: ' ' }, null).barcode).toBeNull();
});

test('a choice without a price costs nothing extra', () => {
  const body = buildProductBody({ ...VALUES, options: [EMPTY_OPTION_GROUP] }, null);

  expect(body.options?.[0]?.choices[0]?.price_egp).toBe('0');
});

test('max_choice_count never exceeds the number of choices', () => {
  const body = buildProductBody({ ...VALUES, options: [{ ...EMPTY_OPTION_GROUP, max_choice_count: 3 }] }, null);

  expect(body.options?.[0]?.max_choice_count).toBe(1);
});
