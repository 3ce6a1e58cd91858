const ES_MODULE_PACKAGES = ['lodash-es', 'supercluster', 'kdbush', 'p-limit', 'yocto-queue', '@rapideditor'];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    setupFiles: ['<rootDir>/test/support/configure-environment.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns: ['<rootDir>/.build/', '<rootDir>/.dev-data/'],
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{domain,src,dev,scripts,bench,functions/src}/**/*.test.ts']),
    createNodeProject('integration', ['<rootDir>/test/integration/**/*.test.ts']),
    createNodeProject('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/test/functions/**/*.test.ts']),
  ],
};
