import { context } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, createWriteStream, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import firebaseConfig from '../../firebase.json';
import { getFunctionsBuildOptions } from '../../scripts/functions-build-options';
import { PROJECT_ID } from '../ports';
import type { AddCleanup } from './command';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from './environment';
import { assertEmulatorsInstalled, assertPortsFree, SetupError } from './prerequisites';

export interface EmulatorOptions {
  portOffset: number;
  /** The interface that Auth, Firestore and Functions listen on. */
  host?: string;
  /** Data is imported from this directory at start and exported to it on exit. */
  dataDirectory?: string;
}

const READY_MESSAGE = 'All emulators ready';
const APP_EMULATORS = ['auth', 'firestore', 'functions'];

/** Returns `firebase.json` with every port shifted by `portOffset`, and the list of those ports. */
function createConfig({ portOffset, host = LOOPBACK_HOST }: EmulatorOptions): { json: string; ports: number[] } {
  const ports: number[] = [];
  const emulators = JSON.parse(JSON.stringify(firebaseConfig.emulators), (key, value) => {
    if (APP_EMULATORS.includes(key)) return { ...value, host };
    if (key !== 'port' && key !== 'websocketPort') return value;
    ports.push(value + portOffset);
    return value + portOffset;
  });
  return { json: JSON.stringify({ ...firebaseConfig, emulators }), ports };
}

/** Lays out a Firebase project whose functions are the dev entry, rebuilt on every source change. */
async function prepareProject(directory: string, configJson: string, addCleanup: AddCleanup): Promise<void> {
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(path.join(directory, 'functions'), { recursive: true });
  writeFileSync(path.join(directory, 'firebase.json'), configJson);
  copyFileSync(path.join(ROOT_DIRECTORY, 'functions/package.json'), path.join(directory, 'functions/package.json'));
  for (const fileName of Object.values(firebaseConfig.firestore)) {
    symlinkSync(path.join(ROOT_DIRECTORY, fileName), path.join(directory, fileName));
  }
  const build = await context(
    getFunctionsBuildOptions(path.join(ROOT_DIRECTORY, 'dev/functions.ts'), path.join(directory, 'functions')),
  );
  addCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();
}

/** Starts the Auth, Firestore and Functions emulators, and returns the path of their log once they are ready. */
export async function startEmulators(options: EmulatorOptions, addCleanup: AddCleanup): Promise<string> {
  assertEmulatorsInstalled();
  const config = createConfig(options);
  await assertPortsFree(config.ports);
  console.log('Starting the Firebase emulators…');
  // The CLI does not reload functions from a path that contains a dot directory.
  const directory = path.join(ROOT_DIRECTORY, 'tmp', `emulators-${options.portOffset}`);
  await prepareProject(directory, config.json, addCleanup);

  const args = ['emulators:start', '--only', APP_EMULATORS.join(','), '--project', PROJECT_ID];
  if (options.dataDirectory) {
    mkdirSync(options.dataDirectory, { recursive: true });
    args.push('--import', options.dataDirectory, '--export-on-exit');
  }
  const cli = spawn('firebase', args, {
    cwd: directory,
    // The CLI finds its hub through a file in TMPDIR that is named after the project alone.
    env: { ...process.env, TMPDIR: directory },
    // Ctrl-C must reach the CLI exactly once: a second SIGINT makes it skip the export.
    detached: true,
  });
  const exit = once(cli, 'exit');
  addCleanup(() => {
    cli.kill('SIGINT');
    return exit;
  });

  const logPath = path.join(directory, 'emulators.log');
  const log = createWriteStream(logPath);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });
  await new Promise<void>((resolve, reject) => {
    createInterface(cli.stdout).on('line', (line) => line.includes(READY_MESSAGE) && resolve());
    void exit.then(() => reject(new SetupError(`The emulators did not start. The cause is in ${logPath}`)));
  });
  return logPath;
}
