/** Return the first letters of the first and last word of `name`; empty if it has no letter. */
export function getInitials(name: string): string {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}
