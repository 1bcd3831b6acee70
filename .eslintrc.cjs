const { readdirSync } = require('node:fs');

const screenAreas = readdirSync(`${__dirname}/src/screens`);
const firebaseImports = { group: ['firebase/*'], message: 'Only src/api imports firebase.' };
const iconImports = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>.',
  allowTypeImports: true,
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', 'android', 'ios', '!.eslintrc.cjs'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          {
            target: ['./src', './functions', './App.tsx', './index.js'],
            from: ['./dev', './test'],
          },
          { target: './src', from: './functions' },
          { target: './functions', from: './src', except: ['./domain', './i18n', './services'] },
          { target: './src/domain', from: './src', except: ['./domain'] },
          {
            target: './src/components',
            from: ['./src/api', './src/store', './src/sync', './src/features', './src/screens'],
          },
          { target: './src/!(navigation|screens)/**', from: './src/screens' },
          { target: ['./src/!(device)/**', './App.tsx'], from: './src/device' },
          ...screenAreas.map(area => ({
            target: `./src/screens/${area}`,
            from: './src/screens',
            except: [`./${area}`],
          })),
        ],
      },
    ],
  },
  overrides: [
    { files: ['dev/browser/**'], rules: { 'no-alert': 'off' } },

    { files: ['*.cjs'], env: { node: true }, parserOptions: { ecmaVersion: 2022 } },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: ['src/api/**', 'src/types/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [iconImports], patterns: [firebaseImports] },
        ],
      },
    },
    {
      files: ['src/domain/**/*.ts'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'firebase*'] }],
      },
    },
  ],
};
