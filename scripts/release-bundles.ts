import execa from 'execa';
import { sumBy } from 'lodash-es';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.build/release');
const TOWN_FILE_PATH = path.join(ROOT_DIRECTORY, 'assets/towns.json');

export interface ReleaseBundle {
  platform: (typeof PLATFORMS)[number];
  /** Size of the Hermes bytecode without the town file. */
  byteCount: number;
  /** The bundled modules, as Metro names them: "/src/start-app.tsx". */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<ReleaseBundle['platform'], { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Hermes stores an ASCII string at one byte a character and any other string as UTF-16. */
function countHermesStringBytes(value: unknown): number {
  if (typeof value === 'string') return Buffer.byteLength(value) === value.length ? value.length : 2 * value.length;
  return value && typeof value === 'object' ? sumBy(Object.values(value), countHermesStringBytes) : 0;
}

/** Exports the release entry for iOS and Android into `.build/release`. It needs no release settings. */
export async function exportReleaseBundles(): Promise<ReleaseBundle[]> {
  await execa('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const townByteCount = countHermesStringBytes(readJson(TOWN_FILE_PATH));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    return { platform, byteCount: statSync(bundlePath).size - townByteCount, sourcePaths: sources };
  });
}

/** Returns the size of the larger platform's Hermes bytecode, without the town file. */
export async function measureHermesBytes(): Promise<number> {
  return Math.max(...(await exportReleaseBundles()).map((bundle) => bundle.byteCount));
}
