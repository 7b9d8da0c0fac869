import { getFirstName } from '@/lib/format/names';

type Colleague = { id: string; name: string };
export type Mention = { start: number; end: number; userIds: string[] };

/** An @ that follows a letter or digit belongs to an email address. */
const MENTION_START = /(?<![\p{L}\p{N}])@/gu;
const PARTIAL_MENTION = /(?<![\p{L}\p{N}])@([^\s@]*)$/u;
const NAME_CONTINUATION = /^-?[\p{L}\p{N}]/u;

/** Return the first name of `colleague`, or the full name if one of `colleagues` shares it. */
function getMentionName(colleague: Colleague, colleagues: Colleague[]): string {
  const firstName = getFirstName(colleague.name);
  const isAmbiguous = colleagues.some(
    ({ id, name }) =>
      id !== colleague.id && getFirstName(name).toLowerCase() === firstName.toLowerCase(),
  );
  return isAmbiguous ? colleague.name : firstName;
}

function startsWithName(text: string, name: string): boolean {
  const hasPrefix = text.slice(0, name.length).toLowerCase() === name.toLowerCase();
  return hasPrefix && !NAME_CONTINUATION.test(text.slice(name.length));
}

/** Find the @mentions in `text`, whether picked or typed. The longest matching name applies. */
export function findMentions(text: string, colleagues: Colleague[]): Mention[] {
  const names = colleagues.flatMap((colleague) =>
    [colleague.name, getMentionName(colleague, colleagues)].map((name) => ({
      id: colleague.id,
      name,
    })),
  );
  return [...text.matchAll(MENTION_START)].flatMap(({ index: start }) => {
    const matches = names.filter(({ name }) => startsWithName(text.slice(start + 1), name));
    if (matches.length === 0) return [];
    const length = Math.max(...matches.map(({ name }) => name.length));
    const userIds = matches.filter(({ name }) => name.length === length).map(({ id }) => id);
    return { start, end: start + 1 + length, userIds: [...new Set(userIds)] };
  });
}

/** Return the partial name between an @ and `cursorIndex`, if the user is typing a mention. */
export function findMentionQuery(text: string, cursorIndex: number): string | undefined {
  return PARTIAL_MENTION.exec(text.slice(0, cursorIndex))?.[1];
}

/** Replace the partial name before `cursorIndex` with the name of `colleague`. */
export function completeMention(
  text: string,
  cursorIndex: number,
  colleague: Colleague,
  colleagues: Colleague[],
): string {
  const mention = `@${getMentionName(colleague, colleagues)} `;
  const prefix = text.slice(0, cursorIndex).replace(PARTIAL_MENTION, () => mention);
  return prefix + text.slice(cursorIndex).replace(/^ /, '');
}
