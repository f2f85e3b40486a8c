const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.ts', 'e2e/**'];
const standIns = { regex: '(^|/)dev/', message: 'Stand-ins are handed in by the dev entry.' };
const androidSide = { regex: '(^|/)modules/eyot-', message: 'The entry hands the phone in.' };
const screenCode = {
  regex: '^(react-native|expo|@expo|@shopify)',
  allowTypeImports: true,
  message: 'Logic runs in Node, with no screen.',
};
const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

module.exports = defineConfig([
  { ignores: ['android/', '**/dist/', '**/.expo/', 'test-results/', '**/expo-env.d.ts'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', 'modules/**/*.ts'],
    ignores: tests,
    rules: { ...forbid(standIns), 'no-console': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: { ...forbid(standIns, androidSide), 'no-console': 'error' },
  },
  {
    files: ['src/{phone,stores,runtime,activities,island,borders,lib}/**/*.ts'],
    ignores: [...tests, '**/use[A-Z]*.ts', 'src/island/view/**'],
    rules: forbid(standIns, androidSide, screenCode),
  },
]);
