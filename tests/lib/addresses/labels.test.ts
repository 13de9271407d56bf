import { renderHook } from '@testing-library/react-native';

import { useLabelTranslator } from '@/lib/addresses/labels';
import { setLanguage } from '@/lib/i18n';

test.each([
  ['ar', 'Home', 'البيت'],
  ['en', 'الشغل', 'Work'],
  ['ar', 'Beach house', 'Beach house'],
] as const)('in %s the label "%s" shows as "%s"', async (language, label, expected) => {
  await setLanguage(language);

  const { result } = await renderHook(useLabelTranslator);

  expect(result.current(label)).toBe(expected);
});
