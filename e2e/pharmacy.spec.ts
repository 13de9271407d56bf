import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createPrescriptionRequest, sendPrescriptionOffer } from '@/lib/api/generated';

import { AMOXICILLIN, HOME_ADDRESS, PARACETAMOL, PHARMACY, SECOND_PHARMACY, UNKNOWN_BARCODE } from './support/demoData';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/forms';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestServer } from './support/testServer';

const STAFF_MODE = { role: 'vendor', vendorId: PHARMACY.id } as const;

async function scanBarcode(page: Page, barcode: string): Promise<void> {
  await page.waitForFunction(() => globalThis.sabatScanBarcode);
  await page.evaluate((text) => globalThis.sabatScanBarcode?.(text), barcode);
}

async function photographPage(page: Page): Promise<void> {
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Use photo');
}

async function sendPrescription(page: Page): Promise<string> {
  await clickButton(page, 'Send to pharmacies');
  await page.waitForURL(/\/prescriptions\//);
  return new URL(page.url()).pathname.split('/').at(-1)!;
}

async function createRequest(server: TestServer) {
  const customer = await server.signIn(DEMO_PHONES.customer);
  const { data: request } = await createPrescriptionRequest({
    client: customer.client,
    body: { address_id: HOME_ADDRESS.id, medicine_names: 'Paracetamol\nCough syrup' },
    headers: { 'Idempotency-Key': randomUUID() },
  });
  return { customer, request };
}

async function sendOffer(server: TestServer, pharmacy: { id: string; ownerPhone: string }, requestId: string) {
  await sendPrescriptionOffer({
    client: (await server.signIn(pharmacy.ownerPhone)).client,
    path: { vendor_id: pharmacy.id, request_id: requestId },
    body: {
      validity_minutes: 30,
      lines: [
        { name: AMOXICILLIN.name, unit_price: '110' },
        { name: 'Cough syrup', availability: 'unavailable' },
      ],
    },
  });
}

test('acceptance check 4: a known barcode joins the cart and an unknown one opens a request', async ({
  openApp,
  server,
}) => {
  const page = await openApp(`/vendors/${PHARMACY.id}`, { user: await server.signIn(DEMO_PHONES.customer) });
  await clickButton(page, 'Scan barcode');

  await scanBarcode(page, PARACETAMOL.barcode);
  await expect(page.getByText('1 in your cart')).toBeVisible();
  await expect(page.getByRole('button', { name: /View cart/ })).toContainText('EGP 35');
  await captureScreen(page, 'pharmacy-scan');

  await scanBarcode(page, UNKNOWN_BARCODE);
  await expect(page.getByRole('heading', { name: 'Request your medicine' })).toBeVisible();
  await expect(page.getByLabel('Barcode', { exact: true })).toHaveValue(UNKNOWN_BARCODE);
  await captureScreen(page, 'medicine-request');
  await sendPrescription(page);
  await expect(page.getByText('Waiting for offers')).toBeVisible();
});

test('acceptance check 5: accepting one of two offers creates an order and expires the other', async ({
  openApp,
  server,
}) => {
  const page = await openApp('/pharmacy/request?kind=photo', { user: await server.signIn(DEMO_PHONES.customer) });
  await expect(page.getByText('Fit the page inside the frame')).toBeVisible();
  await captureScreen(page, 'prescription-capture');
  await clickButton(page, 'Take photo');
  await expect(page.getByText('Can you read every line?')).toBeVisible();
  await captureScreen(page, 'prescription-review');
  await clickButton(page, 'Retake');
  await photographPage(page);
  await clickButton(page, 'Add page');
  await photographPage(page);
  await page.getByLabel('Note for the pharmacy (optional)').fill('An alternative is fine');
  await captureScreen(page, 'prescription-request');
  const requestId = await sendPrescription(page);
  await captureScreen(page, 'offers-waiting');

  const staff = await server.signIn(PHARMACY.ownerPhone);
  const staffPage = await openApp('/staff/prescriptions', { user: staff, mode: STAFF_MODE });
  await expect(staffPage.getByText('Needs an offer')).toBeVisible();
  await captureScreen(staffPage, 'pharmacy-inbox');
  await clickButton(staffPage, /Prescription · 2 pages/);
  await clickButton(staffPage, 'Enlarge page 1');
  await clickButton(staffPage, 'Next page');
  await expect(staffPage.getByRole('img', { name: 'Page 2 of 2' })).toBeVisible();
  await clickButton(staffPage, 'Zoom in or out');
  await captureScreen(staffPage, 'prescription-viewer');
  await clickButton(staffPage, 'Close');
  await captureScreen(staffPage, 'offer-composer-empty');
  await staffPage.getByLabel('Add a medicine').fill('amox');
  await clickButton(staffPage, /^Amoxicillin 1 g/);
  await staffPage.getByLabel('Add a medicine').fill('Herbal syrup');
  await clickButton(staffPage, 'Add “Herbal syrup”');
  const typedLine = staffPage.getByRole('group', { name: 'Herbal syrup' });
  await typedLine.getByRole('checkbox', { name: 'Alternative' }).click();
  await clickButton(staffPage, 'Send offer');
  await expect(typedLine.getByText('This is required.')).toHaveCount(2);
  await typedLine.getByLabel('Instead of').fill('Cough syrup');
  await typedLine.getByLabel('Unit price').fill('٤٨٫٥');
  await captureScreen(staffPage, 'offer-composer');
  await clickButton(staffPage, /Send offer.*168\.50/);
  await expect(staffPage.getByText('Offer sent. Waiting for the customer to choose.')).toBeVisible();
  await captureScreen(staffPage, 'offer-sent');
  await sendOffer(server, SECOND_PHARMACY, requestId);

  await expect(page.getByText('2 offers')).toBeVisible();
  await captureScreen(page, 'offers');
  await clickButton(page.getByRole('group', { name: PHARMACY.name }), 'Accept offer');
  await clickButton(page, /^Place order.*EGP/);
  await page.waitForURL(/\/orders\/.+/);

  await page.goto(`/prescriptions/${requestId}`);
  await expect(page.getByRole('group', { name: PHARMACY.name })).toContainText('Accepted');
  await expect(page.getByRole('group', { name: SECOND_PHARMACY.name })).toContainText('Expired');
  await expect(staffPage.getByRole('button', { name: 'View order' })).toBeVisible();
  await captureScreen(page, 'offers-accepted');
});

test('acceptance check 6: a request without an accepted offer expires after two hours', async ({ openApp, server }) => {
  const { customer, request } = await createRequest(server);
  const page = await openApp(`/prescriptions/${request.id}`, { user: customer });
  await expect(page.getByText('Waiting for offers')).toBeVisible();

  await server.advanceClock(2 * 60 * 60);

  await expect(page.getByText('This request has expired')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'offers-expired');
  await clickButton(page, 'Send again');
  await expect(page.getByLabel('Medicines you need')).toHaveValue('Paracetamol\nCough syrup');
});

test('the Prescriptions tab follows a request from its offer to its cancellation', async ({ openApp, server }) => {
  const { customer, request } = await createRequest(server);
  await sendOffer(server, PHARMACY, request.id);
  const page = await openApp('/orders', { user: customer });
  await page.getByText('Prescriptions', { exact: true }).click();
  await expect(page.getByText('1 offer')).toBeVisible();
  await captureScreen(page, 'prescriptions');

  await clickButton(page, /Paracetamol · Cough syrup/);
  await clickButton(page, 'Decline offer');
  await clickButton(page.getByRole('dialog'), 'Decline offer');
  await expect(page.getByRole('group', { name: PHARMACY.name })).toContainText('Declined');
  await clickButton(page, 'Cancel request');
  await clickButton(page.getByRole('dialog'), 'Cancel request');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Paracetamol.*Cancelled/ })).toBeVisible();
});

test('a pharmacy withdraws its offer and then declines the request', async ({ openApp, server }) => {
  const { request } = await createRequest(server);
  await sendOffer(server, PHARMACY, request.id);
  const user = await server.signIn(PHARMACY.ownerPhone);
  const page = await openApp(`/staff/prescriptions/${request.id}`, { user, mode: STAFF_MODE });

  await clickButton(page, 'Withdraw offer');
  await clickButton(page.getByRole('dialog'), 'Withdraw offer');
  await expect(page.getByText('You withdrew your offer. You can send a new one.')).toBeVisible();
  await clickButton(page, 'Decline request');
  await clickButton(page.getByRole('dialog'), 'Decline request');

  await expect(page.getByText('You declined this request, so its details are hidden.')).toBeVisible();
  await expect(page.getByText('Paracetamol')).toBeHidden();
});

test('an earlier prescription photo serves a prescription-only product at checkout', async ({ openApp, server }) => {
  const page = await openApp('/pharmacy/request?kind=photo', { user: await server.signIn(DEMO_PHONES.customer) });
  await photographPage(page);
  await sendPrescription(page);
  await page.goto(`/vendors/${PHARMACY.id}?productId=${AMOXICILLIN.id}`);
  await clickButton(page, /^Add to cart/);
  await expect(page.getByRole('button', { name: /View cart/ })).toBeVisible();
  await page.goto('/checkout');
  await expect(page.getByRole('button', { name: /Add your prescription/ })).toBeDisabled();

  await clickButton(page, 'Use earlier prescription 1');
  await clickButton(page, /^Place order/);

  await expect(page).toHaveURL(/\/orders\/.+/);
});
