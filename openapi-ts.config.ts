import { defineConfig } from '@hey-api/openapi-ts';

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
    },
  ],
});
