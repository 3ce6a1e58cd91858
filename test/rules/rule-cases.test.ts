import { CASE_TABLES } from './cases';
import { createScenarioRunner } from './support/rule-case';
import { RulesDatabase } from './support/rules-database';

let database;
let runScenario;

beforeAll(async () => {
  database = await RulesDatabase.open('cases');
  runScenario = createScenarioRunner(database);
});
afterAll(() => database.close());

describe.each(Object.entries(CASE_TABLES))('%s', (_tableName, caseTable) => {
  describe.each(Object.entries(caseTable))('/%s', (_collection, cases) => {
    test.each(cases)('$name', async (ruleCase) => {
      expect(await runScenario(ruleCase)).toBe(ruleCase.expected);
    });
  });
});
