import fs from 'node:fs';

import { defineConfig } from '@hey-api/openapi-ts';

const appSource = fs
  .globSync('{components,hooks,lib}/**/*.{ts,tsx}', { exclude: ['lib/api/generated'] })
  .map((filePath) => fs.readFileSync(filePath, 'utf8'))
  .join('\n');

function isNameUsed(operationId: string, suffixPattern: string): boolean {
  return new RegExp(`\\b${operationId}${suffixPattern}\\b`).test(appSource);
}

export default defineConfig({
  input: './server/openapi.json',
  output: './lib/api/generated',
  logs: { file: false, level: 'warn' },
  // The app has no admin screens. `orphans` keeps the schemas that no operation names, such as the WebSocket's event.
  parser: { filters: { operations: { exclude: ['/^[A-Z]+ /admin//'] }, orphans: true } },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    '@hey-api/sdk',
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
      // Metro bundles unused exports, so only the options that the app names are generated.
      $hooks: {
        operations: {
          isMutation: ({ id }) => isNameUsed(id, 'Mutation'),
          isQuery: ({ id }) => isNameUsed(id, '(Infinite)?(Options|QueryKey)'),
        },
      },
    },
  ],
});
