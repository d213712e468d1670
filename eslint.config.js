import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

// Imports run one way. Each folder may import from itself and from the folders listed with it.
const BASE = ['rules', 'utils', 'data', 'assets'];
const MAY_IMPORT = {
  screens: ['components', 'stores', 'device', ...BASE],
  components: ['device', ...BASE],
  stores: ['services', 'device', ...BASE],
  services: ['device', ...BASE],
  device: BASE,
  data: ['rules'],
  utils: [],
  rules: [],
  server: ['rules'],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: '.',
  except: [folder, ...allowed, 'node_modules'].map((name) => `./${name}`),
}));

export default defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', '.data/'] },
  expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'tests/**', '*.cjs'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
  { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
]);
