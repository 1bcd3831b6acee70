const createNodeProject = name => ({
  displayName: name,
  testEnvironment: 'node',
  roots: [`<rootDir>/test/${name}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
});

module.exports = {
  // The default leaves one of two cores idle.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    createNodeProject('domain'),
    createNodeProject('rules'),
    {
      ...createNodeProject('functions'),
      setupFilesAfterEnv: ['<rootDir>/test/support/setupFunctionTests.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/screens'],
      testMatch: ['**/*.test.ts?(x)'],
      transform: { '\\.(mjs|js|jsx|ts|tsx)$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!.*(react-native|@react-navigation|@shopify|@notifee|@reduxjs|react-redux|immer|nanoid|d3-))',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
    },
  ],
};
