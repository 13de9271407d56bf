import { screen, userEvent } from '@testing-library/react-native';

import type { CatalogImportPreview } from '@/lib/api/generated';
import type { FileService } from '@/lib/services/files';
import { createMembership, createProfile } from '@/tests/support/factories';
import { createErrorResponse, type Routes, TIMEOUT_FAILURE } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const IMPORT_ROUTE = 'POST /staff/vendors/vendor-1/catalog/import';
const VENDOR = createMembership();
const PREVIEW: CatalogImportPreview = {
  sheet_name: null,
  columns: [
    { header: 'name', samples: ['Tea'], column: 'name_en' },
    { header: 'price', samples: ['5'], column: 'price_egp' },
  ],
  report: {
    created_count: 1,
    updated_count: 0,
    unchanged_count: 0,
    new_section_count: 0,
    sample_changes: [],
    rejected_rows: [
      { row_number: 3, name: 'Tea', reason: 'duplicate_row', column: null, value: '', first_row_number: 2 },
    ],
  },
};
const files: FileService = {
  pickFile: async () => ({ uri: 'file:///prices.csv', name: 'prices.csv' }),
  appendFile: async () => {},
  shareFile: async () => {},
};

async function chooseFile(routes: Routes) {
  await renderApp('/staff/catalog-import', {
    mode: { role: 'vendor', vendorId: VENDOR.id },
    services: { files },
    routes: { 'GET /me': createProfile({ vendors: [VENDOR] }), ...routes },
  });
  await userEvent.press(await screen.findByRole('button', { name: /Choose a file/ }));
}

test('a refused file shows the cause', async () => {
  const refusal = createErrorResponse(422, 'catalog_file_malformed', { row_number: 7 });

  await chooseFile({ [`${IMPORT_ROUTE}/preview`]: refusal });

  expect(await screen.findByText(/Row 7 has a stray quotation mark/)).toBeOnTheScreen();
});

test('the preview explains a rejected row', async () => {
  await chooseFile({ [`${IMPORT_ROUTE}/preview`]: PREVIEW });

  expect(await screen.findByText(/Row 2 has the same product or barcode/)).toBeOnTheScreen();
});

test('a failed import keeps the preview for another try', async () => {
  await chooseFile({ [`${IMPORT_ROUTE}/preview`]: PREVIEW, [IMPORT_ROUTE]: TIMEOUT_FAILURE });

  await userEvent.press(await screen.findByRole('button', { name: 'Save 1 product' }));

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save 1 product' })).toBeEnabled();
});

test('going back from the column editor returns to the preview', async () => {
  await chooseFile({ [`${IMPORT_ROUTE}/preview`]: PREVIEW });
  await userEvent.press(await screen.findByRole('button', { name: /Match columns/ }));

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Save 1 product' })).toBeOnTheScreen();
});
