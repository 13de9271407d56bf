import type { Page } from '@playwright/test';

import {
  acceptOrder,
  decideReceipt,
  getCaptainState,
  markOrderReady,
  type OrderRequest,
  rateOrder,
  startPreparingOrder,
} from '@/lib/api/generated';

import { acceptNextOffer, startCaptainShift } from './support/captain';
import { createDeliveredOrder } from './support/delivery';
import { BASMATI_RICE, GROCERY, HOME_ADDRESS, RESTAURANT } from './support/demoData';
import { expect, test } from './support/fixtures';
import { addPhoto, clickButton, getButton } from './support/forms';
import { createOrder } from './support/orders';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestServer, type TestUser } from './support/testServer';

const CAPTAIN_MODE = { role: 'captain' } as const;
const CART: OrderRequest['content'] = {
  type: 'vendor',
  vendor_id: GROCERY.id,
  address_id: HOME_ADDRESS.id,
  lines: [{ product_id: BASMATI_RICE.id, quantity: 2 }],
};
const ERRAND: OrderRequest['content'] = {
  type: 'errand',
  address_id: HOME_ADDRESS.id,
  request_text: 'Two AA batteries and a phone charger',
  budget_egp: '100',
};
const PARCEL: OrderRequest['content'] = {
  type: 'parcel',
  pickup: { ...GROCERY, text: 'Tahrir Square', contact_name: 'Sender', contact_phone: '01200000001' },
  dropoff: { ...HOME_ADDRESS, text: 'Brazil Street', contact_name: 'Receiver', contact_phone: '01200000002' },
  size: 'M',
  weight_kg: '2.5',
  description: 'Books',
  role: 'sender',
};

async function placeCashOrder(server: TestServer, content: OrderRequest['content'], banknote?: number) {
  return (await createOrder(await server.signIn(DEMO_PHONES.customer), { content, banknote })).id;
}

async function startJob(server: TestServer, content: OrderRequest['content']): Promise<TestUser> {
  const captain = await startCaptainShift(server, RESTAURANT);
  await placeCashOrder(server, content);
  await acceptNextOffer(captain, RESTAURANT);
  return captain;
}

async function fetchJob({ client }: TestUser) {
  return (await getCaptainState({ client })).data.job;
}

async function sendReceipt(page: Page, amount: string): Promise<void> {
  await addPhoto(page, 'Receipt photo');
  await page.getByLabel('Amount paid').fill(amount);
  await clickButton(page, 'Send receipt');
}

async function answerReceipt(server: TestServer, captain: TestUser, isApproved: boolean): Promise<void> {
  const { client } = await server.signIn(DEMO_PHONES.customer);
  const job = await fetchJob(captain);
  const receipt = { image_id: job?.errand?.receipt_image_id ?? '', amount: job?.errand?.actual_cost_egp ?? '' };
  await decideReceipt({ client, path: { order_id: job?.id ?? '' }, body: { ...receipt, is_approved: isApproved } });
}

test('a captain goes online, accepts an offer and delivers the order', async ({ server, openApp }) => {
  const page = await openApp('/captain', { user: await server.signIn(DEMO_PHONES.captain), mode: CAPTAIN_MODE });
  await expect(page.getByText('Ready to ride?')).toBeVisible();
  await captureScreen(page, 'captain-offline');
  await clickButton(page, 'Go online');
  await expect(page.getByText('Looking for jobs')).toBeVisible();
  await captureScreen(page, 'captain-waiting');

  const { client } = await server.signIn(GROCERY.ownerPhone);
  const order = { client, path: { vendor_id: GROCERY.id, order_id: await placeCashOrder(server, CART, 300) } };
  await acceptOrder({ ...order, body: { preparation_minutes: 10 } });
  await expect(page.getByText(/^New job/)).toBeVisible();
  expect(await page.evaluate(() => globalThis.sabatNotifications.shown.map(({ id }) => id))).toContain('job-offer');
  await captureScreen(page, 'captain-offer');
  await clickButton(page, 'Accept');
  await expect(getButton(page, 'Still being prepared')).toBeDisabled();

  await startPreparingOrder(order);
  await markOrderReady(order);
  await expect(getButton(page, 'I’ve picked it up')).toBeVisible();
  await captureScreen(page, 'captain-pickup');
  await clickButton(page, 'I’ve picked it up');
  await expect(page.getByText(/Paying with EGP 300/)).toBeVisible();
  await page.reload();
  await expect(page.getByText('Deliver the order')).toBeVisible();
  await captureScreen(page, 'captain-delivery');
  await clickButton(page, 'I’ve delivered it');
  await captureScreen(page, 'captain-confirm-delivery');
  await clickButton(page, 'I have the cash');

  await expect(page.getByText('Looking for jobs')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getButton(page, /Tahrir Market.*Delivered/)).toBeVisible();
  await captureScreen(page, 'captain-history');
});

test('a captain sees the rating that a customer gave', async ({ server, openApp }) => {
  const { customer, captain, orderId } = await createDeliveredOrder(server);
  await rateOrder({
    client: customer.client,
    path: { order_id: orderId },
    body: { ratings: [{ target_type: 'captain', stars: 4 }] },
  });

  const page = await openApp('/captain/history', { user: captain, mode: CAPTAIN_MODE });

  await expect(page.getByText('Your rating').locator('../..')).toContainText('4.0');
  await captureScreen(page, 'captain-rating');
});

test('an errand’s declined receipt is corrected, and the errand is delivered', async ({ server, openApp }) => {
  const captain = await startJob(server, ERRAND);
  const page = await openApp('/captain', { user: captain, mode: CAPTAIN_MODE });
  await clickButton(page, 'Start shopping');
  await captureScreen(page, 'captain-errand');
  await clickButton(page, 'Confirm purchase');
  await clickButton(page, 'Confirm and pay');
  await clickButton(page, 'Add the receipt');
  await clickButton(page, 'Send receipt');
  await expect(page.getByText('Add a photo of the receipt.')).toBeVisible();
  await captureScreen(page, 'captain-receipt');

  await sendReceipt(page, '١٣٠');
  await expect(getButton(page, 'Waiting for approval')).toBeDisabled();
  await captureScreen(page, 'captain-receipt-pending');
  await answerReceipt(server, captain, false);
  await expect(page.getByText(/declined the EGP 130 receipt/)).toBeVisible();
  await captureScreen(page, 'captain-receipt-declined');
  await clickButton(page, 'Send a new receipt');
  await sendReceipt(page, '120');

  await expect(page.getByText('Collect EGP 138 in cash from the customer')).toBeVisible();
  await clickButton(page, 'I’ve delivered it');
  await clickButton(page, 'I have the cash');
  await expect(getButton(page, /Today.*EGP 15/)).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await clickButton(page, /Errand.*Delivered/);
  await expect(page.getByText('EGP 120', { exact: true })).toBeVisible();
  await captureScreen(page, 'captain-past-job');
});

test('a pickup without a connection survives a restart and is sent later', async ({ server, openApp }) => {
  const captain = await startJob(server, PARCEL);
  const page = await openApp('/captain', { user: captain, mode: CAPTAIN_MODE });
  await expect(page.getByText(/in cash from the sender/)).toBeVisible();
  await captureScreen(page, 'captain-parcel');
  await page.waitForFunction(() => localStorage.getItem('account:queries:captain')?.includes('Books'));

  await page.route(`${server.url}/**`, (route) => route.abort());
  await clickButton(page, 'I’ve picked it up');
  await clickButton(page, 'I have the cash');
  await expect(page.getByText(/Saved on your phone/)).toBeVisible();
  await page.reload();
  await expect(page.getByText('Deliver the order')).toBeVisible();
  await captureScreen(page, 'captain-step-queued');
  expect((await fetchJob(captain))?.status).toBe('accepted');
  await page.unrouteAll();

  await expect(page.getByText(/Saved on your phone/)).toBeHidden();
  expect((await fetchJob(captain))?.status).toBe('picked_up');
});

test('a captain releases one job and reports a problem with the next', async ({ server, openApp }) => {
  const page = await openApp('/captain', { user: await startJob(server, PARCEL), mode: CAPTAIN_MODE });
  await clickButton(page, 'Release this job');
  await clickButton(page, 'Yes, release it');
  await expect(page.getByText('Looking for jobs')).toBeVisible();

  await placeCashOrder(server, { ...PARCEL, role: 'receiver' });
  await clickButton(page, 'Accept');
  await clickButton(page, 'I’ve picked it up');
  await clickButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'The customer refused the order' }).click();
  await captureScreen(page, 'captain-problem');
  await clickButton(page, 'Send to support');

  await expect(page.getByText('Looking for jobs')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await clickButton(page, /Parcel.*In review/);
  await expect(page.getByText(/refused the order\s+Support is reviewing it/)).toBeVisible();
});
