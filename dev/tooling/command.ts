import { SetupError } from './prerequisites';

export type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs `main` as the whole process and exits with the code that it returns.
 * Cleanups run in reverse order when it ends, throws or is interrupted.
 */
export async function runCommand(main: (addCleanup: AddCleanup) => Promise<number>): Promise<never> {
  const cleanups: Cleanup[] = [];
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
  });
  let exitCode = 1;
  try {
    exitCode = await Promise.race([main((cleanup) => cleanups.push(cleanup)), interruption]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup();
  process.exit(exitCode);
}
