import { intersection, sortBy, words } from 'lodash-es';
import { CASE_TABLES } from '../../test/rules/cases';
import type { RuleCase } from '../../test/rules/support/rule-case';
import { blankComments, getLine, type Mutant } from './mutants';

/** A root collection's `match` block or a shared function, recognized by its indentation. */
const TOP_LEVEL_BLOCK = /^ {4}(?:match \/(?<collection>\w+)|function (?<functionName>\w+))/gm;

export const ALL_CASES: (RuleCase & { collection: string })[] = Object.values(CASE_TABLES).flatMap((caseTable) =>
  Object.entries(caseTable).flatMap(([collection, cases]) => cases.map((ruleCase) => ({ ...ruleCase, collection }))),
);

/** Lists the root collections whose rules evaluate the expression at `offset`, following calls of shared functions. */
function listAffectedCollections(rules: string, offset: number): string[] {
  const { collection, functionName } = [...rules.slice(0, offset).matchAll(TOP_LEVEL_BLOCK)].at(-1)?.groups ?? {};
  if (collection) return [collection];
  const calls = rules.matchAll(new RegExp(`(?<!function )\\b${functionName}\\(`, 'g'));
  return [...calls].flatMap((call) => listAffectedCollections(rules, call.index));
}

/** Returns every case, those most likely to kill `mutant` first. The order affects only the run time. */
export function orderCases(rules: string, mutant: Mutant): RuleCase[] {
  const collections = listAffectedCollections(blankComments(rules), mutant.offset);
  const lineWords = words(getLine(rules, mutant.offset).text);
  const unlikelyOutcome = { true: 'allowed', false: 'denied' }[mutant.replacement];
  return sortBy(
    ALL_CASES,
    ({ collection }) => !collections.includes(collection),
    ({ expected }) => expected === unlikelyOutcome,
    ({ name }) => -intersection(words(name), lineWords).length,
  );
}
