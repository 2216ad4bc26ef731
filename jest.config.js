module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.{js,jsx}'],
  testTimeout: 60000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@noble|@notifee|immer|react-redux|@reduxjs|yaml))',
  ],
};
