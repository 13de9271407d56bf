import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent } from 'node:http';
import path from 'node:path';

import { expect } from '@playwright/test';

import type { TokenPair } from '@/lib/api/generated';
import { type Client, createClient } from '@/lib/api/generated/client';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export const DEMO_PHONES = {
  customer: '+201000000001',
  restaurant: '+201000000002',
  grocery: '+201000000003',
  pharmacy: '+201000000004',
  lab: '+201000000005',
  rentals: '+201000000006',
  captain: '+201000000007',
  admin: '+201000000008',
};

const START_TIMEOUT_MS = 90_000;

// Uvicorn closes a connection after 5 idle seconds, which resets a request that reuses it at that moment.
const httpAgent = new Agent({ keepAlive: false });

/** Pass `client` to a generated API function to call it as this user. */
export type TestUser = { id: string; phone: string; client: Client };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a dev server on its own copy of the demo database. */
export async function startTestServer(hasSimulator: boolean) {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.e2e', 'serve', process.env.E2E_TEMPLATE_NAME ?? ''], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DEMO_SIMULATOR: hasSimulator ? '1' : '0' },
  });
  const exit = once(child, 'exit');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));

  await expect.poll(() => log, { timeout: START_TIMEOUT_MS, intervals: [100] }).toMatch(/Sabat API|Traceback/);
  const port = /Sabat API: http:\/\/localhost:(\d+)/.exec(log)?.[1];
  if (!port) throw new Error(`The dev server did not start:\n${log}`);
  const url = `http://127.0.0.1:${port}`;
  await expect(() => fetch(`${url}/health`)).toPass({ intervals: [100] });

  const { instance } = createClient({ baseURL: url, httpAgent });

  async function createLogin(phone: string): Promise<TokenPair> {
    return (await instance.post('/dev/logins', { phone })).data;
  }

  return {
    url,
    createLogin,
    getLog: () => log,
    /** Signs in without a code. An unknown phone becomes a new customer. */
    async signIn(phone: string): Promise<TestUser> {
      // A new login for each request, so that advancing the clock never expires the token.
      const auth = async () => (await createLogin(phone)).access_token;
      const client = createClient({ baseURL: url, httpAgent, auth, throwOnError: true });
      return { id: (await createLogin(phone)).user_id, phone, client };
    },
    async listSmsMessages(phone: string): Promise<{ text: string; code: string | null }[]> {
      return (await instance.get('/dev/sms-messages', { params: { phone } })).data.items;
    },
    async advanceClock(seconds: number): Promise<void> {
      await instance.post('/dev/clock/advance', { seconds });
    },
    async stop(): Promise<void> {
      child.kill('SIGINT');
      await exit;
    },
  };
}
