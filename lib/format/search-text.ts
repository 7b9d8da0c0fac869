function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Return whether `text` contains `query`, ignoring case, diacritics and surrounding spaces. */
export function matchesQuery(text: string, query: string): boolean {
  return normalizeText(text).includes(normalizeText(query.trim()));
}
