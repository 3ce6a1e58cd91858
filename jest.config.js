const ES_MODULE_PACKAGES = [
  'lodash-es',
  'supercluster',
  'kdbush',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  '@rapideditor',
];

/** Packages whose React Native build is an ES module that needs no Babel plugin. */
const PHONE_ES_MODULE_PACKAGES = [...ES_MODULE_PACKAGES, '@?firebase', '@?tamagui', 'lucide-react-native'];
/** Name prefixes of the packages that need babel-preset-expo. */
const PHONE_SOURCE_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@lodev09',
  '@shopify',
  'sonner-native',
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};

const modulePathIgnorePatterns = ['<rootDir>/.build/', '<rootDir>/.dev-data/', '<rootDir>/tmp/'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    setupFiles: ['<rootDir>/test/support/configure-environment.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns,
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/app/support/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/isolate-tests.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns,
    transform: {
      [`/node_modules/(${PHONE_ES_MODULE_PACKAGES.join('|')})/.*js$`]:
        '<rootDir>/test/app/support/esbuild-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...PHONE_SOURCE_PACKAGES, ...PHONE_ES_MODULE_PACKAGES].join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{domain,src,dev,scripts,bench,functions/src}/**/*.test.ts']),
    {
      ...createNodeProject('integration', ['<rootDir>/test/integration/**/*.test.ts']),
      resolver: '<rootDir>/test/integration/support/webchannel-resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/integration/support/browser-globals.ts'],
    },
    createNodeProject('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    {
      ...createNodeProject('functions', ['<rootDir>/test/functions/**/*.test.ts']),
      setupFilesAfterEnv: ['<rootDir>/test/support/require-query-indexes.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
