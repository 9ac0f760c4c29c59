import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const WORKSPACES = ['shared', 'engine', 'db', 'content', 'video', 'api', 'mobile'];
const MAY_IMPORT = {
  'packages/shared': [],
  'packages/engine': ['shared'],
  'packages/db': ['shared'],
  'packages/content': ['shared', 'engine'],
  'packages/video': ['shared', 'content'],
  'apps/api': ['shared', 'engine', 'db', 'content', 'video'],
  'apps/mobile': ['shared', 'engine'],
};

// Inside the app, a layer may import only the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'features', 'components', 'stores', 'lib', 'theme'];

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

function importRule(folder, workspace, layers = []) {
  const packages = WORKSPACES.filter((name) => !MAY_IMPORT[workspace].includes(name));
  const group = [
    ...packages.map((name) => `@study/${name}`),
    ...layers.flatMap((layer) => [`@/${layer}`, `**/../${layer}`]),
  ];
  const message = 'See the import rules in docs/architecture.md.';
  return {
    files: [`${folder}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

function layerRule(layer, index) {
  const above = APP_LAYERS.slice(0, index);
  // The design kit knows no store and no API.
  const barred = layer === 'components' ? [...above, 'stores', 'lib/api'] : above;
  return { ...importRule(`apps/mobile/src/${layer}`, 'apps/mobile', barred), ignores: TESTS };
}

export default defineConfig(
  globalIgnores(['**/{dist,.next,.expo,.turbo,.cache,test-results}/', 'data/', '**/*-env.d.ts']),
  js.configs.recommended,
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // tsc already resolves every import, and these rules would parse each dependency again.
    rules: Object.fromEntries(
      ['namespace', 'default', 'named', 'export', 'no-unresolved', 'no-named-as-default']
        .concat('no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { process: 'readonly', console: 'readonly' } },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', '{bench,scripts}/src/**/*.ts'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      eqeqeq: 'error',
    },
  },
  Object.keys(MAY_IMPORT).map((workspace) => importRule(workspace, workspace)),
  APP_LAYERS.map(layerRule),
);
