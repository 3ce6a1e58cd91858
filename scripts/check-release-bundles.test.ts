import { listBundleProblems } from './check-release-bundles-rules';

const BUNDLE = {
  platform: 'ios',
  byteCount: 8_000_000,
  sourcePaths: ['/release/services.ts', '/src/start-app.tsx', '/node_modules/expo/src/dev/index.ts'],
};

test('a bundle of shipped code within the size limit passes', () => {
  expect(listBundleProblems(BUNDLE)).toEqual([]);
});

test.each(['/dev/ports.ts', '/test/support/admin.ts', '/bench/run.ts', '/src/app/add.test.tsx'])(
  'a bundle with %s fails',
  (path) => {
    const sourcePaths = [...BUNDLE.sourcePaths, path];
    expect(listBundleProblems({ ...BUNDLE, sourcePaths })).toEqual([`The ios bundle contains ${path}.`]);
  },
);

test('a bundle whose module paths have another form fails', () => {
  expect(listBundleProblems({ ...BUNDLE, sourcePaths: ['release/services.ts'] })).toHaveLength(1);
});

test('a bundle over the size limit fails', () => {
  expect(listBundleProblems({ ...BUNDLE, byteCount: 8_000_001 })).toEqual([expect.stringContaining('over the limit')]);
});
