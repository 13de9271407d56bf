const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

// These look right in a browser and wrong on a phone, where the native root stays left-to-right.
const PHYSICAL_CLASS = String.raw`/(^|\s)(-?(m[lr]|p[lr]|left|right)-|rounded-([lr]|[tb][lr])-|text-(left|right|start|end)\b|rtl:|ltr:|border-[selr]\b)/`;
const PHYSICAL_CLASS_MESSAGE = 'Use a logical class (ms-, pe-, start-) or a style chosen from useDirection().';

const RESTRICTED_PATHS = [
  { name: '@expo/vector-icons', message: 'Use components/ui/Icon; the package root bundles every icon font.' },
  { name: 'react-native', importNames: ['Alert', 'FlatList', 'I18nManager', 'Text'], message: 'Use components/ui.' },
];

function restrictImports(files, directories) {
  const patterns = [{ group: directories.map((name) => `@/${name}/*`), message: 'Imports point one way.' }];
  return { files, rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_PATHS, patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'lib/api/generated/', 'server/', 'expo-env.d.ts', 'android/', 'ios/'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  // Playwright names a fixture's callback `use`, which is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['components/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${PHYSICAL_CLASS}]`, message: PHYSICAL_CLASS_MESSAGE },
        { selector: `TemplateElement[value.raw=${PHYSICAL_CLASS}]`, message: PHYSICAL_CLASS_MESSAGE },
        { selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]', message: 'Use a colour from constants/theme.' },
        {
          selector: 'JSXOpeningElement[name.name="FlashList"] > JSXAttribute[name.name="horizontal"]',
          message: 'A horizontal FlashList reads I18nManager.isRTL; use a horizontal ScrollView.',
        },
      ],
    },
  },
  restrictImports(['app/**', 'components/**'], ['app', 'adapters', 'dev']),
  restrictImports(['lib/**', 'hooks/**'], ['app', 'components', 'adapters', 'dev']),
  restrictImports(['adapters/**', 'index.tsx'], ['app', 'dev']),
]);
