const SOURCE_DIRECTORIES = '<rootDir>/{src,test,dev,plugins,scripts}';
const CONSOLE_SETUP_PATH = '<rootDir>/test/setup/failOnConsoleOutput.ts';

/** Name prefixes of the packages that resolve to ES modules, JSX or Flow under React Native. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'mobx',
  'fast-check',
];

const sharedOptions = { modulePathIgnorePatterns: ['<rootDir>/.cache/'] };

function createPlatformProject(platform, testDirectories) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`${testDirectories}/**/*.test.tsx`],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/setUpReactNative.ts', CONSOLE_SETUP_PATH],
  };
}

module.exports = {
  // On a cold cache, the first render also transforms the React Native modules that load lazily.
  testTimeout: 300_000,
  // A worker retains part of each test file's modules.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [`${SOURCE_DIRECTORIES}/**/*.test.ts`],
      transform: { '\\.[jt]s$': '<rootDir>/test/setup/esbuildTransformer.js' },
      transformIgnorePatterns: ['/node_modules/(?!fast-check|pure-rand)'],
      // A lookup on the sandbox's global object is slow enough to dominate numeric loops.
      sandboxInjectedGlobals: ['Math'],
      setupFilesAfterEnv: [CONSOLE_SETUP_PATH],
    },
    createPlatformProject('ios', SOURCE_DIRECTORIES),
    createPlatformProject(
      'android',
      '<rootDir>/{src/app,src/device,test/acceptance,test/onboarding,test/phone}',
    ),
  ],
};
