import { act, render, screen } from '@testing-library/react-native';

import { QueryContent, type QueryState } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { setLanguage } from '@/lib/i18n';
import { ar } from '@/locales/ar';
import { en } from '@/locales/en';

function renderQuery(values: Partial<QueryState<string>>) {
  const query = { data: undefined, error: null, isPaused: false, refetch: jest.fn(), ...values };
  return render(<QueryContent query={query}>{(data) => <Text>{data}</Text>}</QueryContent>);
}

test('data stays when a refetch fails', async () => {
  await renderQuery({ data: 'cached', error: new Error('failed') });

  expect(screen.getByText('cached')).toBeOnTheScreen();
});

test('a paused query shows the offline state instead of the previous key’s data', async () => {
  await renderQuery({ data: 'previous', isPaused: true, isPlaceholderData: true });

  expect(screen.getByText(ar.common.offlineTitle)).toBeOnTheScreen();
});

test('an error message follows a language change', async () => {
  await renderQuery({ error: new Error('failed') });

  await act(() => setLanguage('en'));

  expect(screen.getByText(en.errors.internal_error)).toBeOnTheScreen();
});
