export const VARIABLE_PATTERN = /\{\{(\w+)\}\}/g;
export const MAX_TEXT_LENGTHS = { header: 60, body: 1024, footer: 60 };

export type TemplateTexts = { header: string; body: string; footer: string };
export type TemplateValues = Record<string, string>;
type Component = keyof TemplateTexts;
/** `key` is set if the segment is a variable. */
type TextSegment = { text: string; key?: string };

/** Split one of `texts` around its variables. A variable without a value keeps its braces. */
export function splitText(
  texts: TemplateTexts,
  component: Component,
  values: TemplateValues = {},
): TextSegment[] {
  // With a capturing group, split puts the variable names at the odd indexes.
  return texts[component].split(VARIABLE_PATTERN).map((part, index) => {
    if (index % 2 === 0) return { text: part };
    const key = component === 'header' && isPositional(part) ? `header.${part}` : part;
    const value = Object.hasOwn(values, key) ? values[key] : undefined;
    return { key, text: value?.replace(/\s+/g, ' ').trim() || `{{${part}}}` };
  });
}

export function isPositional(variableName: string): boolean {
  return /^\d+$/.test(variableName);
}

export function listVariableKeys(texts: TemplateTexts): string[] {
  const segments = [...splitText(texts, 'header'), ...splitText(texts, 'body')];
  return [...new Set(segments.flatMap((segment) => segment.key ?? []))];
}

function fillText(texts: TemplateTexts, component: Component, values: TemplateValues): string {
  return splitText(texts, component, values)
    .map((segment) => segment.text)
    .join('');
}

export function fillTemplate(texts: TemplateTexts, values: TemplateValues): string {
  const paragraphs = [fillText(texts, 'header', values), fillText(texts, 'body', values)];
  return [...paragraphs, texts.footer].filter(Boolean).join('\n\n');
}

export function exceedsLengthLimit(texts: TemplateTexts, values: TemplateValues): boolean {
  return (['header', 'body'] as const).some(
    (component) => [...fillText(texts, component, values)].length > MAX_TEXT_LENGTHS[component],
  );
}
