const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'date-fns/locale', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    message: 'Import the single icon, function or font: the barrel adds megabytes to the bundle.',
  }),
);

const NO_SERVER_OR_DEV = { regex: '^[./]*/(server|dev|web)/', message: 'The apps import only common/.' };
const NO_PHONE = { regex: '^react-native|^expo|^[./]*/src/', message: 'web/ never imports the phone app.' };
const NO_DEVICE = {
  regex: '^[./]*/device(/|$)',
  message: 'Only index.js imports src/device/. Call useDevice().',
};
const NO_REACT = { regex: '^react(-native)?$', message: 'src/sync/ runs without React.' };
const NO_PLATFORM = {
  regex: '^(react-native|react-dom|expo)|^[./]*/src/',
  message: 'common/ serves the phone app and the web console alike.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{js,jsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

module.exports = [
  { ignores: ['server/', 'dist/', 'common/api/generated/', '**/.expo/'] },
  ...expoConfig,
  { rules: { 'no-nested-ternary': 'error', 'prefer-const': 'error' } },
  restrictImports(['index.js'], [NO_SERVER_OR_DEV]),
  restrictImports(['src/**'], [NO_SERVER_OR_DEV, NO_DEVICE]),
  restrictImports(['src/sync/**'], [NO_SERVER_OR_DEV, NO_DEVICE, NO_REACT]),
  restrictImports(['web/src/**'], [NO_SERVER_OR_DEV, NO_PHONE]),
  restrictImports(['common/**'], [NO_SERVER_OR_DEV, NO_PLATFORM]),
  {
    files: ['index.js', 'src/**', 'common/**', 'web/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'A dev entry point hands stand-ins in.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[right.value='web']",
          message: 'Product code does not know the preview.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'scripts/**', 'test/**', 'web/{test,bench}/**', 'web/*.js'],
    languageOptions: { globals: globals.node },
  },
  // Node 24 has `await using`, which the Expo preset's syntax version lacks.
  { files: ['dev/**'], languageOptions: { ecmaVersion: 'latest' } },
  // The rule reports what React Compiler would skip, and the console is built without it.
  { files: ['web/src/**'], rules: { 'react-hooks/incompatible-library': 'off' } },
  {
    files: ['**/*.test.{js,jsx}', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
