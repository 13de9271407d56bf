import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  acceptOrder,
  calculateQuote,
  markOrderReady,
  type OrderRequest,
  placeOrder,
  startPreparingOrder,
} from '@/lib/api/generated';

import { HOME_ADDRESS, RESTAURANT, RICE_PUDDING } from './demoData';
import type { TestUser } from './testServer';

/** The demo customer's cart of two rice puddings from the demo restaurant. */
export const RESTAURANT_CART = {
  type: 'vendor',
  vendor_id: RESTAURANT.id,
  address_id: HOME_ADDRESS.id,
  lines: [{ product_id: RICE_PUDDING.id, quantity: 2 }],
} satisfies OrderRequest['content'];

/** Places an order at its quoted total, by default `RESTAURANT_CART` for cash. */
export async function createOrder({ client }: TestUser, values: Partial<OrderRequest> = {}) {
  const request = { content: RESTAURANT_CART, payment_method: 'cash', ...values } as const;
  const { data: quote } = await calculateQuote({ client, body: request });
  const body = { ...request, expected_total: quote.total };
  return (await placeOrder({ client, body, headers: { 'Idempotency-Key': randomUUID() } })).data;
}

/** Takes a vendor order from placed to ready. */
export async function prepareOrder({ client }: TestUser, orderId: string, vendorId: string = RESTAURANT.id) {
  const path = { vendor_id: vendorId, order_id: orderId };
  await acceptOrder({ client, path, body: { preparation_minutes: 15 } });
  await startPreparingOrder({ client, path });
  await markOrderReady({ client, path });
}

/** Runs `openPage`, which opens the fake gateway's page, and chooses an outcome on it. */
export async function completeCardPage(page: Page, openPage: () => Promise<void>, outcome: string) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), openPage()]);
  await popup.getByRole('button', { name: outcome, exact: true }).click({ noWaitAfter: true });
}
