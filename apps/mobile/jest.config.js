const untranspiled =
  '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|@legendapp|nitro-core|marked|entities|sonner-native|lucide-react-native|@sentry|@orpc|@standard-schema|uuid';

const project = (platform) => {
  const { transform, setupFiles } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiled}))`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: [
      ...setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/testing/native-modules.ts',
    ],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/src/testing/start-server.js',
  globalTeardown: '<rootDir>/src/testing/stop-server.js',
  testTimeout: 180_000,
  forceExit: true,
  // The live connection updates screens outside act(), which React would report at length.
  silent: true,
};
