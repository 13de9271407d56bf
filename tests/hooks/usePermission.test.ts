import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { usePermission } from '@/hooks/usePermission';

async function renderDeniedPermission() {
  const permission = { getStatus: jest.fn().mockResolvedValue('denied'), request: jest.fn() };
  const { result } = await renderHook(() => usePermission(permission));
  await waitFor(() => expect(result.current.status).toBe('denied'));
  return { permission, result };
}

test('reading the status shows no prompt', async () => {
  const { permission } = await renderDeniedPermission();

  expect(permission.request).not.toHaveBeenCalled();
});

test('a permission granted in the system settings is read when the app becomes active', async () => {
  const { permission, result } = await renderDeniedPermission();
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  permission.getStatus.mockResolvedValue('granted');
  await act(async () => handleAppStateChange('active'));

  expect(result.current.status).toBe('granted');
});
