import type { BuildOptions } from 'esbuild';
import path from 'node:path';
import functionsPackage from '../functions/package.json';

/** Bundles everything except the dependencies that Firebase installs from `functions/package.json`. */
export function getFunctionsBuildOptions(entryPoint: string, packageDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(packageDirectory, functionsPackage.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(functionsPackage.dependencies),
  };
}
