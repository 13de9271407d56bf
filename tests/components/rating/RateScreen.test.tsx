import { fireEvent, screen } from '@testing-library/react-native';

import type { RatingTarget } from '@/lib/api/generated';
import { createErrorResponse } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const CAPTAIN: RatingTarget = {
  target_type: 'captain',
  product_id: null,
  name_ar: 'Demo',
  name_en: 'Demo',
  illustration: null,
  image_id: null,
  stars: null,
  comment: '',
};

test('a refused comment shows its error and stays in the field', async () => {
  const fields = [{ field: 'ratings.0.comment', rule: 'string_too_long', limit: 500 }];
  await renderApp('/orders/order-1/rate', {
    routes: {
      'GET /orders/order-1/ratings': { is_open: true, targets: [CAPTAIN] },
      'POST /orders/order-1/ratings': createErrorResponse(422, 'invalid_input', { fields }),
    },
  });

  await fireEvent.press(await screen.findByRole('radio', { name: '4 out of 5' }));
  await fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Friendly');
  await fireEvent.press(screen.getByRole('button', { name: 'Send rating' }));

  expect(await screen.findByText('Keep it within 500 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Friendly')).toBeOnTheScreen();
});

test('an order past the rating period offers no stars', async () => {
  const routes = { 'GET /orders/order-1/ratings': { is_open: false, targets: [CAPTAIN] } };

  await renderApp('/orders/order-1/rate', { routes });

  expect(await screen.findByText('Rating isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
