import { expect } from '@playwright/test';

import { acceptJobOffer, type ActiveJob, goOnline, type Point, sendCaptainLocation } from '@/lib/api/generated';

import { DEMO_PHONES, type TestServer, type TestUser } from './testServer';

/** Signs the demo captain in and puts them online at `point`. */
export async function startCaptainShift(server: TestServer, { lat, lng }: Point): Promise<TestUser> {
  const captain = await server.signIn(DEMO_PHONES.captain);
  await goOnline({ client: captain.client, body: { lat, lng } });
  return captain;
}

/** Sends positions from `point` until an offer arrives, and accepts it. */
export async function acceptNextOffer({ client }: TestUser, { lat, lng }: Point): Promise<ActiveJob> {
  let offerId = '';
  await expect
    .poll(async () => {
      const { data } = await sendCaptainLocation({ client, body: { lat, lng }, throwOnError: true });
      offerId = data.offer?.id ?? '';
      return offerId;
    })
    .not.toBe('');
  const { data } = await acceptJobOffer({ client, path: { offer_id: offerId }, throwOnError: true });
  if (!data.job) throw new Error(`Offer ${offerId} was accepted, but the captain has no job`);
  return data.job;
}
