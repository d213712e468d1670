const { readdirSync } = require('node:fs');

// The same stand-ins that run the services in Node, but with the preset's own react-native.
const standIns = readdirSync(`${__dirname}/scripts/standins/modules`)
  .map((file) => file.replace(/\.js$/, ''))
  .filter((name) => name !== 'react-native')
  .map((name) => [
    `^(@[^/]+/)?${name.replaceAll('-', '[-/]')}$`,
    `<rootDir>/scripts/standins/modules/${name}.js`,
  ]);

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/*.test.js'],
  moduleNameMapper: {
    ...Object.fromEntries(standIns),
    '^(expo-camera|react-native-webview)$': '<rootDir>/tests/phone/fakes/$1.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.js'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/scripts/jestTransform.cjs', { platform }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation))',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native/Libraries/Renderer/implementations/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
