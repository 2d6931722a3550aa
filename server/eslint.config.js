import js from '@eslint/js';
import globals from 'globals';

const OUTSIDE_SERVER = {
  regex: '(^|/)(common|dev|web)/',
  message: 'server/ imports nothing outside itself.',
};
const SQL_OUTSIDE_MODELS = { regex: '^(sql-template-tag|pg)$', message: 'SQL belongs in models/.' };

function forbidLayers(layerNames) {
  return {
    regex: `/(${layerNames.join('|')})/`,
    message: 'Imports run one way: routes and jobs, then services, then models and rules.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [OUTSIDE_SERVER, ...patterns] }] },
  };
}

export default [
  { ignores: ['public/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  restrictImports(['**/*.js'], []),
  restrictImports(['src/routes/**', 'src/jobs/**'], [SQL_OUTSIDE_MODELS, forbidLayers(['models'])]),
  restrictImports(
    ['src/services/**'],
    [SQL_OUTSIDE_MODELS, forbidLayers(['routes', 'jobs', 'http', 'middleware'])],
  ),
  restrictImports(['src/models/**'], [forbidLayers(['routes', 'jobs', 'services'])]),
  restrictImports(
    ['src/rules/**'],
    [SQL_OUTSIDE_MODELS, forbidLayers(['routes', 'jobs', 'services', 'models'])],
  ),
];
