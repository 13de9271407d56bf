import type { Page } from '@playwright/test';

import { getOrder, rateOrder } from '@/lib/api/generated';

import { createDeliveredOrder } from './support/delivery';
import { RESTAURANT, RICE_PUDDING } from './support/demoData';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

async function sendCaptainRating(page: Page, stars: number): Promise<void> {
  const group = page.getByRole('radiogroup', { name: /^Captain/ });
  await group.getByRole('radio', { name: `${stars} out of 5` }).click();
  await captureScreen(page, 'rate');
  await page.getByRole('button', { name: 'Send rating' }).click();
}

test('acceptance check 10: a captain is rated once, and their average changes', async ({ openApp, server }) => {
  const { customer, orderId } = await createDeliveredOrder(server);
  const request = { client: customer.client, path: { order_id: orderId } };
  const fetchAverage = async () => (await getOrder(request)).data.captain?.rating_avg;
  const initialAverage = await fetchAverage();
  const page = await openApp(`/orders/${orderId}`, { user: customer });

  await page.getByRole('button', { name: 'Rate order' }).click();
  await sendCaptainRating(page, 4);

  await page.getByRole('button', { name: 'Rate the rest' }).click();
  await expect(page.getByRole('radiogroup', { name: RESTAURANT.name })).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: /^Captain/ })).toHaveCount(0);
  await expect(
    rateOrder({ ...request, body: { ratings: [{ target_type: 'captain', stars: 1 }] } }),
  ).rejects.toMatchObject({ response: { status: 409, data: { code: 'already_rated' } } });
  expect(await fetchAverage()).not.toBe(initialAverage);
});

test('a review reaches the vendor’s page and its staff', async ({ openApp, server }) => {
  const { customer, orderId } = await createDeliveredOrder(server);
  await rateOrder({
    client: customer.client,
    path: { order_id: orderId },
    body: {
      ratings: [
        { target_type: 'vendor', stars: 5, comment: 'Quick and well packed' },
        { target_type: 'product', product_id: RICE_PUDDING.id, stars: 3, comment: 'Too sweet' },
      ],
    },
  });

  const page = await openApp(`/vendors/${RESTAURANT.id}`, { user: customer });
  const ratingsLink = page.getByRole('button', { name: /Ratings$/ });
  await expect(ratingsLink).toBeVisible();
  await captureScreen(page, 'vendor-ratings-link');
  await ratingsLink.click();
  await expect(page.getByText('Quick and well packed')).toBeVisible();
  await captureScreen(page, 'vendor-reviews');

  const staffPage = await openApp('/staff/ratings', {
    user: await server.signIn(DEMO_PHONES.restaurant),
    mode: { role: 'vendor', vendorId: RESTAURANT.id },
  });
  await expect(staffPage.getByText('Too sweet')).toBeVisible();
  await captureScreen(staffPage, 'staff-ratings');
});
