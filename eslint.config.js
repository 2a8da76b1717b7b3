const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const restrictImports = (patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const devImports = { regex: '(^|/)dev/', message: 'Production code imports nothing from dev/.' };
const featureImports = { regex: '^@/features/', message: 'src/core imports no feature.' };

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist', '**/.expo', 'server', 'src/core/api/schema.ts'] },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['index.tsx', 'app/**', 'src/**'], rules: restrictImports([devImports]) },
  { files: ['src/core/**'], rules: restrictImports([devImports, featureImports]) },
]);
