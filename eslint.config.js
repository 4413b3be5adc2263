const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/{test,e2e}/**'];

const DEV_CODE = {
  regex: '^(@|[./]+)/(dev|test|e2e|bench)/',
  message: 'Production code must not import development or test code.',
};
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/',
  message: 'Import another feature through its index.ts.',
};
const DATE_FNS_ROOT = {
  regex: '^date-fns$',
  message: 'Import date-fns/<function>: Metro does not tree-shake.',
};
const NAVIGATION = { regex: '^@/navigation', message: 'Only App.tsx imports navigation.' };
const FEATURES = { regex: '^@/features', message: 'Shared code must not import a feature.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, DATE_FNS_ROOT, ...patterns] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'backend/',
    'mobile/dev/public/',
    'mobile/{android,ios}/',
    'mobile/lib/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks exports, and these rules would parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // `require` defers loading a module, such as the ingredient library.
      '@typescript-eslint/no-require-imports': 'off',
      // React Navigation's route types are declared by merging into a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['mobile/{App.tsx,index.ts}', 'mobile/navigation/**'], [FEATURE_INTERNALS]),
  restrictImports(['mobile/features/**'], [FEATURE_INTERNALS, NAVIGATION]),
  restrictImports(
    ['mobile/{components,constants,hooks,lib,services,store}/**'],
    [FEATURES, NAVIGATION],
  ),
]);
