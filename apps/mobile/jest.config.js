const path = require('node:path');

// Jest would pick the icons' ES modules, which it cannot load.
const ICONS = path.dirname(require.resolve('lucide-react-native/icons/house'));

const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$': `${ICONS}/$1.js`,
    },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
