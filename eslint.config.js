import { readdirSync } from 'node:fs';
import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { phoneLint } from './scripts/phoneLint.js';

// Imports run one way. Each folder may import from itself and from the folders listed with it.
const BASE = ['rules', 'utils', 'data', 'assets'];
const MAY_IMPORT = {
  navigation: ['screens', 'components', 'hooks', 'device', ...BASE],
  screens: ['components', 'hooks', 'device', ...BASE],
  components: ['device', ...BASE],
  hooks: ['services', 'device', ...BASE],
  services: ['device', ...BASE],
  device: BASE,
  data: ['rules'],
  utils: ['device/region.js', 'device/region.web.js'],
  rules: [],
  server: ['rules'],
};

// The same holds inside services/: each of these may import only those before it.
const SERVICES = [
  ...['database', 'files', 'http', 'account', 'letterhead', 'jobs', 'photos', 'signOff'],
  ...['report', 'sync', 'company', 'workspace.js', 'session'],
];

const zone = (target, from, allowed) => ({
  target,
  from,
  except: allowed.map((name) => `./${name}`),
});

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) =>
    zone(`./${folder}`, '.', [folder, ...allowed, 'node_modules']),
  ),
  // A folder that is missing from the list may import no other.
  ...readdirSync(new URL('services', import.meta.url)).map((name) =>
    zone(`./services/${name}`, './services', [
      name,
      ...SERVICES.slice(0, Math.max(0, SERVICES.indexOf(name))),
    ]),
  ),
];

export default defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', '.data/'] },
  expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'tests/**', '*.cjs'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
  // The installed command has only `dependencies`, so the server may load nothing else.
  {
    files: ['server/**', 'rules/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  phoneLint,
  { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
]);
