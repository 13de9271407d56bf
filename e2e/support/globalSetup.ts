import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveFiles from 'serve-handler';

import { listUncapturedRoutes } from './screenshots';
import { PYTHON_PATH, SERVER_DIRECTORY } from './testServer';

const WEB_EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Seeds the template database that each test copies, and serves the exported app. Returns the teardown. */
export default async function prepareTestRun(): Promise<() => void> {
  const templateName = `sabat_e2e_${process.pid}_test`;
  const runCommand = (command: string) =>
    execFileSync(PYTHON_PATH, ['-m', 'dev.e2e', command, templateName], { cwd: SERVER_DIRECTORY });
  runCommand('create-template');

  const options = { public: WEB_EXPORT_DIRECTORY, rewrites: [{ source: '**', destination: '/index.html' }] };
  const webServer = createServer((request, response) => serveFiles(request, response, options));
  await once(webServer.listen(0, '127.0.0.1'), 'listening');

  process.env.E2E_TEMPLATE_NAME = templateName;
  process.env.E2E_APP_URL = `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`;
  return () => {
    webServer.close();
    runCommand('delete');
    const uncapturedRoutes = process.env.SCREENSHOTS === 'all' ? listUncapturedRoutes() : [];
    if (uncapturedRoutes.length > 0)
      throw new Error(`No test completed captureScreen on ${uncapturedRoutes.join(', ')}`);
  };
}
