import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { createAccountStore } from '@/lib/session/accountStorage';

type PendingRequest = { bodyHash: string; key: string };

const usePendingRequestStore = createAccountStore<Record<string, PendingRequest | undefined>>('idempotencyKeys', {});

/** Sends `body` with a key that stays the same, across restarts too, until the request succeeds or `body` changes. */
export async function sendIdempotently<Result>(
  operation: string,
  body: unknown,
  send: (headers: { 'Idempotency-Key': string }) => Promise<Result>,
): Promise<Result> {
  // Only a hash is stored, because a body can hold health data.
  const bodyHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(body));
  const pending = usePendingRequestStore.getState()[operation];
  const key = pending?.bodyHash === bodyHash ? pending.key : randomUUID();
  await usePendingRequestStore.setState({ [operation]: { bodyHash, key } });
  const result = await send({ 'Idempotency-Key': key });
  usePendingRequestStore.setState({ [operation]: undefined });
  return result;
}
