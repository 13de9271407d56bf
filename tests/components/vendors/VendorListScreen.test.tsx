import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { VendorOut } from '@/lib/api/generated';
import { createVendor } from '@/tests/support/catalogFactories';
import { renderApp } from '@/tests/support/renderApp';

function renderList(items: VendorOut[]) {
  const page = { items, next_cursor: null, total_count: items.length, available_tags: [] };
  return renderApp('/vendors?category=grocery', { routes: { 'GET /vendors': page } });
}

test('a filter chip requests the filtered list for the selected address', async () => {
  const { requests } = await renderList([createVendor()]);

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Open now' }));

  await waitFor(() => {
    const query = requests.findLast(({ route }) => route === 'GET /vendors')?.query ?? [];
    expect(Object.fromEntries(query)).toMatchObject({ category: 'grocery', lat: '30.0609', is_open_only: 'true' });
  });
});

test('a vendor that opens on a later day shows the weekday', async () => {
  await renderList([createVendor({ is_open: false, next_open_at: '2099-01-01T10:00:00Z' })]);

  expect(await screen.findByText('Opens Thursday')).toBeOnTheScreen();
});

test('an area without vendors offers a captain errand', async () => {
  await renderList([]);

  expect(await screen.findByRole('button', { name: 'Ask a captain to buy it' })).toBeOnTheScreen();
});
