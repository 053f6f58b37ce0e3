const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'domain'];
const PRODUCT_FILES = [...LAYERS, 'constants', 'i18n', 'utils'].map((name) => `${name}/**`);

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Product code must not import from dev/.' };
const REACT_IMPORTS = {
  regex: '^(react|expo|@react)',
  message: 'domain/ must not depend on React or a device API.',
};

function createLayerConfig(layer, layerIndex) {
  const higherLayerImports = LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    regex: `^(@|\\.\\.(/\\.\\.)*)/${higherLayer}/(?!api/generated$)`,
    message: `${layer}/ must not import from ${higherLayer}/.`,
  }));
  const patterns = [DEV_IMPORTS, ...higherLayerImports];
  if (layerIndex > LAYERS.indexOf('store')) {
    patterns.push({
      group: ['@/store/api/generated'],
      allowTypeImports: true,
      message: `${layer}/ may import only types from the generated API.`,
    });
  }
  if (layer === 'domain') patterns.push(REACT_IMPORTS);
  return {
    files: [`${layer}/**`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'playwright-report/', 'store/api/generated.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', ...PRODUCT_FILES],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes has no Map.groupBy.' },
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['app/**', 'components/**'],
    plugins: { i18next: i18nextPlugin },
    rules: { 'i18next/no-literal-string': 'error' },
  },
  // Playwright names a fixture's callback `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
