import { createPermission } from '@/adapters/permissions';

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('granted $granted with canAskAgain $canAskAgain is $expected', async ({ expected, ...response }) => {
  const permission = createPermission(async () => response, jest.fn());

  expect(await permission.getStatus()).toBe(expected);
});

test('a refused prompt is denied even if the system can ask again', async () => {
  const permission = createPermission(jest.fn(), async () => ({ granted: false, canAskAgain: true }));

  expect(await permission.request()).toBe('denied');
});
