import { ar } from '@/locales/ar';
import { en } from '@/locales/en';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message = '') {
  return [...new Set(message.match(/{{\w+}}/g))].filter((placeholder) => placeholder !== '{{count}}').sort();
}

const arabicMessages = new Map(flattenMessages(ar));
const englishMessages = new Map(flattenMessages(en));

test('Arabic has every English key, with six plural forms', () => {
  const expectedKeys = [...englishMessages.keys()]
    .filter((key) => !key.endsWith('_zero') && !key.endsWith('_one'))
    .flatMap((key) => (key.endsWith('_other') ? ARABIC_PLURAL_FORMS.map((form) => key.replace(/other$/, form)) : key));

  expect([...arabicMessages.keys()].sort()).toEqual(expectedKeys.sort());
});

test('both languages use the same placeholders', () => {
  const mismatchedKeys = [...englishMessages]
    .filter(([key, message]) => String(listPlaceholders(message)) !== String(listPlaceholders(arabicMessages.get(key))))
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});
