import type { ReleaseBundle } from './release-bundles';

export const MAX_BUNDLE_BYTE_COUNT = 8_000_000;
const UNSHIPPED_PATH = /^\/(dev|test|bench|scripts)\/|^\/(src|domain|release)\/.*\.test\.tsx?$/;
const RELEASE_SERVICES_PATH = '/release/services.ts';

/** Returns one line for each reason why `bundle` must not ship. */
export function listBundleProblems({ platform, byteCount, sourcePaths }: ReleaseBundle): string[] {
  const problems = sourcePaths.filter((path) => UNSHIPPED_PATH.test(path)).map((path) => `contains ${path}`);
  // Without this, a change in how Metro names modules would pass the check above unnoticed.
  if (!sourcePaths.includes(RELEASE_SERVICES_PATH)) problems.push(`does not list ${RELEASE_SERVICES_PATH}`);
  if (byteCount > MAX_BUNDLE_BYTE_COUNT)
    problems.push(`has ${byteCount} bytes, over the limit of ${MAX_BUNDLE_BYTE_COUNT}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}.`);
}
