// Keeps Node's fetch. Without it, jest-expo installs an expo/fetch stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_PACKAGES = 'firebase|@firebase|lucide-react-native|@shopify/flash-list';
const COMMONJS_FIREBASE_PACKAGES = '/node_modules/@firebase/(auth|firestore)/';
const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    modulePathIgnorePatterns: ['<rootDir>/.data', '<rootDir>/dist', '<rootDir>/functions/dist'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|test)/(.*)$': '<rootDir>/$1/$2',
      // The react-native build needs XMLHttpRequest; the Node build uses gRPC.
      '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js',
    },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      COMMONJS_FIREBASE_PACKAGES,
      ...otherPatterns,
    ],
    setupFiles: ['<rootDir>/test/app/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setupAfterEnv.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  testSequencer: '<rootDir>/test/directorySequencer.js',
  // Firebase Auth leaves the timeout timer of a failed request running for up to 60 s.
  forceExit: true,
  projects: [
    createProject('ios', [ACCEPTANCE_TESTS]),
    createProject('android', [
      ACCEPTANCE_TESTS,
      '<rootDir>/test/{faults,load,screens}/**/*.test.tsx',
      '<rootDir>/src/**/*.test.{ts,tsx}',
    ]),
  ],
};
