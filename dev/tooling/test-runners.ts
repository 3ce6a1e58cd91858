import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import execa from 'execa';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from './environment';

export interface TestResult {
  passedCount: number;
  /** The file and title of each failed test. */
  failures: string[];
  /** A runner can fail without a failing test, for example when a file does not load. */
  isSuccess: boolean;
}

interface JestFileResult {
  name: string;
  status: string;
  assertionResults: { fullName: string; status: string }[];
}

interface JestReport {
  numPassedTests: number;
  testResults: JestFileResult[];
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

function listJestFailures({ name, status, assertionResults }: JestFileResult): string[] {
  if (status !== 'failed') return [];
  const filePath = path.relative(process.cwd(), name);
  const failedTests = assertionResults.filter((test) => test.status === 'failed');
  return failedTests.length > 0 ? failedTests.map((test) => `${filePath}: ${test.fullName}`) : [filePath];
}

function listPlaywrightFailures({ specs, suites = [] }: JSONReportSuite): string[] {
  const failures = specs.filter((spec) => !spec.ok).map((spec) => `${spec.file}: ${spec.title}`);
  return [...failures, ...suites.flatMap(listPlaywrightFailures)];
}

export async function runJest(projects: string[], extraArgs: string[]): Promise<TestResult> {
  const args = [...extraArgs, '--json', '--outputFile', REPORT_PATH, '--selectProjects', ...projects];
  const { report, isSuccess } = await runWithReport<JestReport>('jest', args);
  return {
    passedCount: report.numPassedTests,
    failures: report.testResults.flatMap(listJestFailures),
    isSuccess,
  };
}

export async function runPlaywright(project: string, extraArgs: string[]): Promise<TestResult> {
  const args = ['test', ...extraArgs, '--reporter=list,json', `--project=${project}`];
  const { report, isSuccess } = await runWithReport<JSONReport>('playwright', args);
  return { passedCount: report.stats.expected, failures: report.suites.flatMap(listPlaywrightFailures), isSuccess };
}
