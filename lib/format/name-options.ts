const collator = new Intl.Collator();

/** Convert names by code to the options of a picker, sorted by name. */
export function buildNameOptions(namesByCode: Record<string, string>) {
  return Object.entries(namesByCode)
    .map(([value, title]) => ({ value, title }))
    .sort((first, second) => collator.compare(first.title, second.title));
}
