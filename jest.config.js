const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'openchemlib',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
};

function createScreenProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx', '<rootDir>/components/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    moduleNameMapper: { '^react-native-reanimated/mock$': '<rootDir>/tests/support/actualReanimated.ts' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/loadRdkit.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
