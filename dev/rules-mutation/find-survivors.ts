import { range } from 'lodash-es';
import { createScenarioRunner, type RuleCase } from '../../test/rules/support/rule-case';
import { RulesDatabase } from '../../test/rules/support/rules-database';
import { ALL_CASES, orderCases } from './case-order';
import { applyMutant, type Mutant } from './mutants';

const WORKER_COUNT = 3;
const PROGRESS_INTERVAL = 25;

async function findFailingCase(database: RulesDatabase, cases: RuleCase[]): Promise<RuleCase | null> {
  const runScenario = createScenarioRunner(database);
  for (const ruleCase of cases) {
    if ((await runScenario(ruleCase)) !== ruleCase.expected) return ruleCase;
  }
  return null;
}

/** A case that fails on the unchanged rules would count as killing every mutant. */
export async function assertCasesPass(): Promise<void> {
  const database = await RulesDatabase.open('baseline');
  const failingCase = await findFailingCase(database, ALL_CASES);
  await database.close();
  if (failingCase) throw new Error(`The case "${failingCase.name}" fails on the unchanged rules.`);
}

/** Returns the `mutants` that pass every case. They are loaded into the emulator and never written to disk. */
export async function findSurvivors(rules: string, mutants: Mutant[]): Promise<Mutant[]> {
  const queue = [...mutants];
  const survivors = new Set<Mutant>();

  async function runWorker(workerIndex: number): Promise<void> {
    const database = await RulesDatabase.open(`mutants-${workerIndex}`);
    for (let mutant = queue.shift(); mutant; mutant = queue.shift()) {
      if (queue.length % PROGRESS_INTERVAL === 0) console.log(`${queue.length} of ${mutants.length} mutants queued`);
      await database.loadRules(applyMutant(rules, mutant));
      if (!(await findFailingCase(database, orderCases(rules, mutant)))) survivors.add(mutant);
    }
    await database.close();
  }

  await Promise.all(range(WORKER_COUNT).map(runWorker));
  return mutants.filter((mutant) => survivors.has(mutant));
}
