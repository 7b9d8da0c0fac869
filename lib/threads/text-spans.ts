import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';
import { find as findLinks } from 'linkifyjs';

import type { Mention } from './mentions';

type SpanTarget =
  | { type: 'plain' | 'mention' }
  | { type: 'link'; url: string }
  | { type: 'phone'; phoneE164: string };
type TextRange = { start: number; end: number; target: SpanTarget };
export type TextSpan = SpanTarget & { text: string };

/** A customer's link must not open a local file or another app's deep link. */
const OPENABLE_URL = /^(https?|mailto):/i;

function findRanges(text: string, mentions: Mention[], country: string): TextRange[] {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  return [
    ...mentions.map(({ start, end }): TextRange => ({ start, end, target: { type: 'mention' } })),
    ...findLinks(text)
      .filter(({ href }) => OPENABLE_URL.test(href))
      .map(({ start, end, href }): TextRange => ({
        start,
        end,
        target: { type: 'link', url: href },
      })),
    ...findPhoneNumbersInText(text, { defaultCountry }).map(
      ({ startsAt, endsAt, number }): TextRange => ({
        start: startsAt,
        end: endsAt,
        target: { type: 'phone', phoneE164: number.number },
      }),
    ),
  ];
}

/** Split `text` at its mentions, links and phone numbers. `country` applies to national numbers. */
export function splitTextSpans(text: string, mentions: Mention[], country = ''): TextSpan[] {
  const ranges = findRanges(text, mentions, country).sort(
    (first, second) => first.start - second.start,
  );
  const spans: TextSpan[] = [];
  let index = 0;
  for (const { start, end, target } of ranges) {
    if (start < index) continue;
    spans.push({ type: 'plain', text: text.slice(index, start) });
    spans.push({ ...target, text: text.slice(start, end) });
    index = end;
  }
  spans.push({ type: 'plain', text: text.slice(index) });
  return spans.filter((span) => span.text);
}
