import { randomUUID } from 'node:crypto';

import { createBooking, getBookingAvailability, getMedicalCenter, listMedicalCenters } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { addPhoto, getButton } from './support/forms';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestServer, type TestUser } from './support/testServer';

const TIME_PATTERN = /^\d+:\d\d\s[ap]m$/;
const DAY_SECONDS = 24 * 60 * 60;

async function findCenter({ client }: TestUser, name: string) {
  const { data: page } = await listMedicalCenters({ client, query: { q: name } });
  return (await getMedicalCenter({ client, path: { vendor_id: page.items[0]!.id } })).data;
}

async function signInAsOwner(server: TestServer, centerName: string) {
  const center = await findCenter(await server.signIn(DEMO_PHONES.customer), centerName);
  return { user: await server.signIn(center.phone), mode: { role: 'vendor', vendorId: center.id } as const };
}

/** Books the first slot of the lab's second bookable day. */
async function bookLab(server: TestServer) {
  const customer = await server.signIn(DEMO_PHONES.customer);
  const { client } = customer;
  const lab = await findCenter(customer, 'Al Gezira Lab');
  const { data: availability } = await getBookingAvailability({ client, path: { vendor_id: lab.id } });
  const { id, price_egp } = lab.services[0]!;
  const body = { service_id: id, expected_price_egp: price_egp, slot_at: availability.days[1]!.times[0]! };
  const { data: booking } = await createBooking({ client, body, headers: { 'Idempotency-Key': randomUUID() } });
  return { customer, booking };
}

test('a home lab booking goes from request to done', async ({ openApp, server }) => {
  const page = await openApp('/medical', { user: await server.signIn(DEMO_PHONES.customer) });
  await expect(getButton(page, 'Al Gezira Lab')).toBeVisible();
  await captureScreen(page, 'medical');
  await page.getByRole('searchbox').fill('vitamin');
  await getButton(page, 'Al Gezira Lab').click();
  await expect(getButton(page, 'Vitamin D')).toBeVisible();
  await captureScreen(page, 'medical-center');
  await getButton(page, 'Vitamin D').click();

  await page.getByRole('checkbox', { name: 'At home' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('checkbox', { name: TIME_PATTERN }).first().click();
  await captureScreen(page, 'booking-form');
  await page.getByLabel('Notes (optional)').fill('Ring the bell twice');
  await addPhoto(page, 'Doctor’s request (optional)');
  await captureScreen(page, 'booking-form-end');
  await getButton(page, 'Request booking').click();
  await expect(getButton(page, /Vitamin D.*Requested/)).toBeVisible();
  await captureScreen(page, 'bookings');
  await getButton(page, /Vitamin D.*Requested/).click();

  const staffPage = await openApp('/staff', await signInAsOwner(server, 'Al Gezira Lab'));
  await expect(getButton(staffPage, 'Confirm')).toBeVisible();
  await captureScreen(staffPage, 'agenda');
  await getButton(staffPage, 'Vitamin D').click();
  await expect(staffPage.getByText('Ring the bell twice')).toBeVisible();
  await captureScreen(staffPage, 'staff-booking');
  await getButton(staffPage, 'Doctor’s request').click();
  await expect(staffPage.getByRole('img', { name: 'Doctor’s request' })).not.toHaveJSProperty('naturalWidth', 0);
  await getButton(staffPage, 'Close').click();
  await getButton(staffPage, 'Confirm').click();
  await expect(page.getByText('The centre will come to your address')).toBeVisible();
  await captureScreen(page, 'booking');

  await server.advanceClock(DAY_SECONDS);
  await getButton(staffPage, 'Mark done').click();
  await expect(page.getByText('All done')).toBeVisible();
});

test('a consultation reaches the clinic with its symptoms', async ({ openApp, server }) => {
  const page = await openApp('/medical', { user: await server.signIn(DEMO_PHONES.customer) });
  await getButton(page, 'Talk to a doctor').click();
  await captureScreen(page, 'specialty-sheet');
  await page.getByRole('checkbox', { name: 'Dermatology' }).click();
  await getButton(page, 'Nadara Skin Clinic').click();
  await getButton(page, 'Dermatologist call').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('checkbox', { name: TIME_PATTERN }).first().click();
  await page.getByLabel('Symptoms').fill('An itchy rash for three days');
  await captureScreen(page, 'consultation-form');
  await getButton(page, 'Request booking').click();
  await getButton(page, /Dermatologist call.*Requested/).click();

  const staffPage = await openApp('/staff', await signInAsOwner(server, 'Nadara'));
  await getButton(staffPage, 'Dermatologist call').click();
  await expect(staffPage.getByText('An itchy rash for three days')).toBeVisible();
  await getButton(staffPage, 'Confirm').click();

  await expect(page.getByText('The doctor will call your mobile')).toBeVisible();
});

test('a customer cancels a booking', async ({ openApp, server }) => {
  const { customer, booking } = await bookLab(server);
  const page = await openApp(`/bookings/${booking.id}`, { user: customer });

  await getButton(page, 'Cancel booking').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();

  await expect(page.getByText('You cancelled this booking.')).toBeVisible();
});

test('staff cancel a booking with a reason that the patient sees', async ({ openApp, server }) => {
  const { customer, booking } = await bookLab(server);
  const staffPage = await openApp('/staff', await signInAsOwner(server, 'Al Gezira Lab'));

  await getButton(staffPage, 'Cancel').click();
  await staffPage.getByLabel('Reason for cancelling').fill('The analyser is being repaired');
  await captureScreen(staffPage, 'agenda-cancel-sheet');
  await getButton(staffPage, 'Cancel booking').click();
  await expect(staffPage.getByText('All caught up')).toBeVisible();

  const page = await openApp(`/bookings/${booking.id}`, { user: customer });
  await expect(page.getByText('The analyser is being repaired')).toBeVisible();
  await captureScreen(page, 'booking-cancelled');
});

test('staff add a service and delete it', async ({ openApp, server }) => {
  const page = await openApp('/staff/services', await signInAsOwner(server, 'Al Gezira Lab'));
  await getButton(page, 'Add service').click();
  await page.getByLabel('Name in Arabic').fill('كشف تغذية');
  await page.getByLabel('Price').fill('٣٥٠');
  await getButton(page, 'Save').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await captureScreen(page, 'service-editor');
  await getButton(page, 'Choose a specialty').click();
  await page.getByRole('checkbox', { name: 'Nutrition' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Nutrition.*EGP 350/)).toBeVisible();
  await captureScreen(page, 'services');

  await getButton(page, /Nutrition.*EGP 350/).click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getButton(page, 'Vitamin D')).toBeVisible();
  await expect(getButton(page, 'Nutrition')).toBeHidden();
});

test('a new slot length changes the times that patients see', async ({ openApp, server }) => {
  const owner = await signInAsOwner(server, 'Al Gezira Lab');
  const page = await openApp('/staff/slots', owner);

  await page.getByRole('checkbox', { name: '30 min' }).click();
  await captureScreen(page, 'slots');
  await getButton(page, 'Save and update slots').click();
  await expect(page.getByText('Saved')).toBeVisible();

  const { data } = await getBookingAvailability({
    client: owner.user.client,
    path: { vendor_id: owner.mode.vendorId },
  });
  const [first = 0, second = 0] = data.days[1]!.times.map(Date.parse);
  expect(second - first).toBe(30 * 60 * 1000);
});

test('blocking a day asks before it cancels a booking', async ({ openApp, server }) => {
  await bookLab(server);
  const page = await openApp('/staff/slots', await signInAsOwner(server, 'Al Gezira Lab'));

  await page.getByRole('checkbox', { name: 'Days off' }).click();
  await page.getByRole('switch', { name: '1 booking' }).click();
  await expect(page.getByText(/This cancels 1 booking/)).toBeVisible();
  await captureScreen(page, 'slots-block-sheet');
  await getButton(page, 'Cancel bookings and close the day').click();

  await expect(page.getByRole('switch', { name: 'Day off' })).not.toBeChecked();
});
