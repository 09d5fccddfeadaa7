const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SCREEN_GROUPS = ['auth', 'passenger', 'driver', 'operations'];

function allowImports(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
    message: `src/${directory} may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
  };
}

const IMPORT_ZONES = [
  allowImports('navigation', [
    'screens',
    'hooks',
    'stores',
    'services',
    'components',
    'theme',
    'utils',
  ]),
  allowImports('screens', ['hooks', 'stores', 'services', 'components', 'theme', 'utils']),
  allowImports('hooks', ['stores', 'services', 'theme', 'utils']),
  allowImports('stores', ['services', 'utils']),
  allowImports('services', ['utils']),
  allowImports('components', ['theme', 'utils']),
  allowImports('theme', []),
  allowImports('utils', []),
  ...SCREEN_GROUPS.map((group) => ({
    target: `./src/screens/!(${group})/**`,
    from: `./src/screens/${group}`,
    message: 'A screen that several roles use belongs in the directory of its feature.',
  })),
  { target: './src/App.js', from: './src/device', message: 'The entry point passes adapters in.' },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './e2e'],
    message: 'Product code may not import development or test code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'playwright-report', 'test-results', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles the whole index.' },
      ],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['*.config.mjs'], rules: { 'import/no-default-export': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.{js,mjs}', 'e2e/**', 'scripts/**', 'test/contract/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright names a fixture's callback `use`, which the rule takes for React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
