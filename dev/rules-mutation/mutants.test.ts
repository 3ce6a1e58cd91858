import { applyMutant, listMutants } from './mutants';

function listMutatedRules(rules) {
  return listMutants(rules).map((mutant) => applyMutant(rules, mutant));
}

test('makes each operand of && true', () => {
  expect(listMutatedRules('return a\n  && f(b);')).toEqual(['return true\n  && f(b);', 'return a\n  && true;']);
});

test('makes each operand of a nested || false and true', () => {
  expect(listMutatedRules('allow get: if a && (b || c);')).toEqual([
    'allow get: if true && (b || c);',
    'allow get: if a && (false || c);',
    'allow get: if a && (true || c);',
    'allow get: if a && (b || false);',
    'allow get: if a && (b || true);',
  ]);
});

test('makes the condition true false', () => {
  expect(listMutatedRules('allow get: if true;')).toEqual(['allow get: if false;']);
});

test('moves an integer by one in both directions', () => {
  expect(listMutatedRules('return a >= -85;')).toEqual(['return true;', 'return a >= -86;', 'return a >= -84;']);
});

test('keeps subscripts and character ranges', () => {
  expect(listMutatedRules("return a[0].matches('[a-z0-9]');")).toEqual(['return true;']);
});

test('ignores operators inside strings', () => {
  expect(listMutatedRules("return a == 'b && c';")).toEqual(['return true;']);
});

test('ignores comments', () => {
  expect(listMutatedRules('// return a;')).toEqual([]);
});
