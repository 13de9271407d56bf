import { randomUUID } from 'expo-crypto';

import { createAccountStore } from '@/lib/session/accountStorage';

type PendingRequest = { body: string; key: string };

const usePendingRequestStore = createAccountStore<Record<string, PendingRequest | undefined>>('idempotencyKeys', {});

/** Sends `body` with a key that stays the same, across restarts too, until the request succeeds or `body` changes. */
export async function sendIdempotently<Result>(
  operation: string,
  body: unknown,
  send: (headers: { 'Idempotency-Key': string }) => Promise<Result>,
): Promise<Result> {
  const serializedBody = JSON.stringify(body);
  const pending = usePendingRequestStore.getState()[operation];
  const key = pending?.body === serializedBody ? pending.key : randomUUID();
  await usePendingRequestStore.setState({ [operation]: { body: serializedBody, key } });
  const result = await send({ 'Idempotency-Key': key });
  usePendingRequestStore.setState({ [operation]: undefined });
  return result;
}
