import { isPositional, VARIABLE_PATTERN, type TemplateTexts } from './variables';

const NAMED_VARIABLE_PATTERN = /^[a-z][a-z0-9_]*$/;
const ADJACENT_VARIABLES_PATTERN = /\}\}\s*\{\{/;
const EDGE_VARIABLE_PATTERN = /^[\s.,!?:;]*\{\{|\}\}[\s.,!?:;]*$/;
const MIN_WORDS_PER_VARIABLE = 2;

function listVariableNames(text: string): string[] {
  return text.split(VARIABLE_PATTERN).filter((_, index) => index % 2 === 1);
}

function checkSyntax(text: string) {
  const names = [...new Set(listVariableNames(text))];
  const hasUnmatchedBraces = /\{\{|\}\}/.test(text.replace(VARIABLE_PATTERN, ' '));
  const isValidName = (name: string) => isPositional(name) || NAMED_VARIABLE_PATTERN.test(name);
  if (hasUnmatchedBraces || !names.every(isValidName)) return 'malformedVariable';
  const positions = names.filter(isPositional);
  const isSequential = positions.every((_, index) => positions.includes(String(index + 1)));
  return isSequential ? undefined : 'nonSequentialVariables';
}

function checkHeader(header: string) {
  return listVariableNames(header).length > 1 ? 'headerVariableLimit' : undefined;
}

function checkBody(body: string) {
  if (EDGE_VARIABLE_PATTERN.test(body)) return 'variableAtEdge';
  if (ADJACENT_VARIABLES_PATTERN.test(body)) return 'adjacentVariables';
  const wordCount = body.replace(VARIABLE_PATTERN, ' ').match(/\S+/g)?.length ?? 0;
  const minWordCount = new Set(listVariableNames(body)).size * MIN_WORDS_PER_VARIABLE;
  return wordCount < minWordCount ? 'tooManyVariables' : undefined;
}

/** Return the first of Meta's wording rules that each field violates. The server checks the same. */
export function findWordingViolations({ header, body, footer }: TemplateTexts) {
  const isMixed = new Set(listVariableNames(`${header} ${body}`).map(isPositional)).size > 1;
  return {
    header: checkSyntax(header) ?? checkHeader(header),
    body: isMixed ? 'mixedVariables' : (checkSyntax(body) ?? checkBody(body)),
    footer: footer.includes('{{') ? 'footerVariable' : undefined,
  } as const;
}
