/** One change to the rules: `original`, at `offset` in the source, becomes `replacement`. */
export interface Mutant {
  offset: number;
  original: string;
  replacement: string;
}

interface Span {
  offset: number;
  text: string;
}

const COMMENT = /\/\/.*/g;
const STATEMENT_EXPRESSION = /(?<=\breturn |: if )[^;]+/g;
const STRUCTURE_TOKEN = /'[^']*'|[()]|&&|\|\|/g;
/** Excludes subscripts and the digits of a character range such as `0-9`. */
const INTEGER_LITERAL = /(?<=[ ,{])-?\d+/g;

/** Splits `span` at each `operator` that is outside parentheses and strings. */
function splitOperands({ offset, text }: Span, operator: '&&' | '||'): Span[] {
  const operands: Span[] = [];
  let start = 0;
  let depth = 0;
  const addOperand = (end: number): void => {
    const operandText = text.slice(start, end).trim();
    operands.push({ offset: offset + text.indexOf(operandText, start), text: operandText });
    start = end + operator.length;
  };
  for (const { 0: token, index } of text.matchAll(STRUCTURE_TOKEN)) {
    if (token === '(') depth += 1;
    if (token === ')') depth -= 1;
    if (token === operator && depth === 0) addOperand(index);
  }
  addOperand(text.length);
  return operands;
}

function createMutant({ offset, text }: Span, replacement: string): Mutant {
  return { offset, original: text, replacement };
}

/** Makes each innermost condition true, and each alternative of an `||` false. */
function listConditionMutants(span: Span): Mutant[] {
  const alternatives = splitOperands(span, '||');
  if (alternatives.length > 1) {
    return alternatives.flatMap((operand) => [createMutant(operand, 'false'), ...listConditionMutants(operand)]);
  }
  const conjuncts = splitOperands(span, '&&');
  if (conjuncts.length > 1) return conjuncts.flatMap(listConditionMutants);
  if (span.text.startsWith('(')) return listConditionMutants({ offset: span.offset + 1, text: span.text.slice(1, -1) });
  return [createMutant(span, span.text === 'true' ? 'false' : 'true')];
}

/** Moves each integer by one in both directions. */
function listBoundaryMutants({ offset, text }: Span): Mutant[] {
  return [...text.matchAll(INTEGER_LITERAL)].flatMap(({ 0: literal, index }) =>
    [-1n, 1n].map((step) => createMutant({ offset: offset + index, text: literal }, String(BigInt(literal) + step))),
  );
}

/** Replaces comments with spaces, so that offsets stay valid. */
export function blankComments(rules: string): string {
  return rules.replace(COMMENT, (comment) => ' '.repeat(comment.length));
}

export function listMutants(rules: string): Mutant[] {
  return [...blankComments(rules).matchAll(STATEMENT_EXPRESSION)].flatMap(({ 0: text, index: offset }) => [
    ...listConditionMutants({ offset, text }),
    ...listBoundaryMutants({ offset, text }),
  ]);
}

export function applyMutant(rules: string, { offset, original, replacement }: Mutant): string {
  return rules.slice(0, offset) + replacement + rules.slice(offset + original.length);
}

/** Returns the 1-based number and the trimmed text of the line that contains `offset`. */
export function getLine(rules: string, offset: number): { lineNumber: number; text: string } {
  const lineNumber = rules.slice(0, offset).split('\n').length;
  return { lineNumber, text: rules.split('\n')[lineNumber - 1].trim() };
}
