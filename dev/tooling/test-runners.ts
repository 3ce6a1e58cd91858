import execa from 'execa';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from './environment';

export interface TestResult {
  passedCount: number;
  failedCount: number;
  /** A runner can fail without a failing test, for example when a file does not load. */
  isSuccess: boolean;
}

const REPORT_PATH = path.join(BUILD_DIRECTORY, `test-report-${process.pid}.json`);

async function runWithReport<Report>(command: string, args: string[]): Promise<{ report: Report; isSuccess: boolean }> {
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH };
  const { failed } = await execa(command, args, { preferLocal: true, stdio: 'inherit', reject: false, env });
  const report = JSON.parse(readFileSync(REPORT_PATH, 'utf8'));
  rmSync(REPORT_PATH);
  return { report, isSuccess: !failed };
}

export async function runJest(projects: string[], extraArgs: string[]): Promise<TestResult> {
  const args = [...extraArgs, '--json', '--outputFile', REPORT_PATH, '--selectProjects', ...projects];
  const { report, isSuccess } = await runWithReport<Record<string, number>>('jest', args);
  return {
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
    isSuccess,
  };
}

export async function runPlaywright(project: string, extraArgs: string[]): Promise<TestResult> {
  const args = ['test', ...extraArgs, '--reporter=list,json', `--project=${project}`];
  const { report, isSuccess } = await runWithReport<{ stats: Record<string, number> }>('playwright', args);
  return { passedCount: report.stats.expected, failedCount: report.stats.unexpected, isSuccess };
}
