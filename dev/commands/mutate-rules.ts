import { readRules } from '../../test/rules/support/rules-database';
import { assertCasesPass, findSurvivors } from '../rules-mutation/find-survivors';
import { applyMutant, getLine, listMutants } from '../rules-mutation/mutants';
import { startTemporaryBackend } from '../tooling/backend';
import { runCommand } from '../tooling/command';
import { readPortOffset, TEST_PORT_OFFSET } from '../tooling/environment';

/** Mutated lines that no test can tell from the original, each with the reason that its condition is kept. */
const EXPECTED_SURVIVORS: Record<string, string> = {
  'return true && place.updatedAt == request.time;':
    'It matters only when two users commit with the same request.time, which a test cannot arrange.',
};

void runCommand(async (addCleanup) => {
  const rules = readRules();
  const lineNumbers = process.argv.slice(2).map(Number);
  const mutants = listMutants(rules).filter(
    ({ offset }) => lineNumbers.length === 0 || lineNumbers.includes(getLine(rules, offset).lineNumber),
  );
  if (mutants.length === 0) throw new Error('The arguments must be numbers of firestore.rules lines with a condition.');

  await startTemporaryBackend(readPortOffset(TEST_PORT_OFFSET), addCleanup);
  await assertCasesPass();
  const survivors = await findSurvivors(rules, mutants);

  const survivingLines = survivors.map((mutant) => getLine(applyMutant(rules, mutant), mutant.offset));
  for (const { lineNumber, text } of survivingLines) {
    const explanation = EXPECTED_SURVIVORS[text] ?? 'UNEXPECTED: add a case, or remove the condition.';
    console.log(`firestore.rules:${lineNumber} survived as: ${text}\n  ${explanation}`);
  }
  console.log(`${mutants.length - survivors.length} killed, ${survivors.length} survived`);
  return survivingLines.every(({ text }) => text in EXPECTED_SURVIVORS) ? 0 : 1;
});
