import { once, sumBy } from 'lodash-es';
import { serveSampleWorld, startTemporaryBackend } from '../tooling/backend';
import { runCommand } from '../tooling/command';
import { readPortOffset, TEST_PORT_OFFSET } from '../tooling/environment';
import { assertEmulatorsInstalled, findChromium, SetupError } from '../tooling/prerequisites';
import { runJest, runPlaywright, type TestResult } from '../tooling/test-runners';

/** Browser tests come first among those on the emulators, so that they see only the sample data and their own. */
const DEFAULT_LAYERS = ['unit', 'app', 'e2e', 'integration', 'functions', 'rules'];

void runCommand(async (addCleanup) => {
  const [layerName, ...extraArgs] = process.argv.slice(2);
  const portOffset = readPortOffset(TEST_PORT_OFFSET);
  const startBackend = once(() => startTemporaryBackend(portOffset, addCleanup));

  async function runOnEmulators(project: string): Promise<TestResult> {
    await startBackend();
    return runJest([project], extraArgs);
  }

  async function runInBrowser(project: string): Promise<TestResult> {
    findChromium();
    await startBackend();
    await serveSampleWorld(portOffset, addCleanup);
    return runPlaywright(project, extraArgs);
  }

  const layers: Record<string, (name: string) => Promise<TestResult>> = {
    unit: () => runJest(['unit'], extraArgs),
    app: () => runJest(['ios', 'android'], extraArgs),
    integration: runOnEmulators,
    functions: runOnEmulators,
    rules: runOnEmulators,
    e2e: runInBrowser,
    screens: runInBrowser,
  };
  if (!layerName) {
    assertEmulatorsInstalled();
    findChromium();
  } else if (!layers[layerName]) {
    throw new SetupError(`Unknown test layer "${layerName}". Use one of: ${Object.keys(layers).join(', ')}.`);
  }

  const results: TestResult[] = [];
  for (const name of layerName ? [layerName] : DEFAULT_LAYERS) results.push(await layers[name](name));
  const failures = results.flatMap((result) => result.failures);
  console.log();
  for (const failure of failures) console.log(`FAILED ${failure}`);
  console.log(`${sumBy(results, 'passedCount')} passed, ${failures.length} failed`);
  return results.every((result) => result.isSuccess) ? 0 : 1;
});
