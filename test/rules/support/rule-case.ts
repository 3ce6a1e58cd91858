import { isEqual } from 'lodash-es';
import type { Documents } from './fixtures';
import { getOutcome, type Outcome, type SendRequest } from './requests';
import type { RulesDatabase } from './rules-database';

export interface Scenario {
  /** The caller. Defaults to "owner"; null is a guest. */
  userId?: string | null;
  /** Stored before the request, over `BASE_DOCUMENTS`. */
  stored?: Documents;
  request: SendRequest;
}

/** Cases are data, not Jest tests, so that the mutation command can run them against other rules. */
export interface RuleCase extends Scenario {
  name: string;
  expected: Outcome;
}

/** Cases by the collection whose rule they test. */
export type CaseTable = Record<string, RuleCase[]>;

export type RunScenario = (scenario: Scenario) => Promise<Outcome>;

export function createCase(expected: Outcome, description: string, scenario: Scenario): RuleCase {
  return { ...scenario, expected, name: `${expected === 'allowed' ? 'allows' : 'denies'} ${description}` };
}

export function expectAllowed(description: string, scenario: Scenario): RuleCase {
  return createCase('allowed', description, scenario);
}

export function expectDenied(description: string, scenario: Scenario): RuleCase {
  return createCase('denied', description, scenario);
}

/** A denied request changes nothing, so the next scenario skips the reset when it stores the same documents. */
export function createScenarioRunner(database: RulesDatabase): RunScenario {
  let unchangedDocuments: Documents | null = null;
  return async ({ userId = 'owner', stored = {}, request }) => {
    if (!isEqual(stored, unchangedDocuments)) await database.resetDocuments(stored);
    unchangedDocuments = null;
    const outcome = await getOutcome(request(database.getClient(userId)));
    if (outcome === 'denied') unchangedDocuments = stored;
    return outcome;
  };
}
