import type { NumberResponse, TemplateResponse } from '@/lib/api/generated';

const STARTER_NAMES = ['out_of_hours', 'resume_conversation', 'quote_document'];
const STARTER_LANGUAGES = ['en', 'nl', 'de'];

/**
 * Return the sendable and pending templates of the account of `number`: those in
 * `preferredLanguage` first, then those in the number's language.
 */
export function selectNumberTemplates(
  templates: TemplateResponse[],
  number: NumberResponse | undefined,
  preferredLanguage?: string,
): TemplateResponse[] {
  function getLanguageRank({ language }: TemplateResponse): number {
    return [number?.language, preferredLanguage].lastIndexOf(language.split('_')[0]);
  }

  return templates
    .filter((template) => template.waBusinessAccountId === number?.waBusinessAccountId)
    .filter((template) => template.isSendable || template.providerStatus === 'pending')
    .sort(
      (first, second) =>
        getLanguageRank(second) - getLanguageRank(first) ||
        Number(second.isSendable) - Number(first.isSendable),
    );
}

/** Return one of `numbers` per account and language in which a starter template is missing. */
export function listMissingStarterSets(templates: TemplateResponse[], numbers: NumberResponse[]) {
  const sets = new Map<string, { number: NumberResponse; language: string }>();
  for (const number of numbers) {
    const language = STARTER_LANGUAGES.includes(number.language) ? number.language : 'en';
    const names = templates
      .filter((template) => template.waBusinessAccountId === number.waBusinessAccountId)
      .flatMap((template) => (template.language === language ? template.name : []));
    if (STARTER_NAMES.every((name) => names.includes(name))) continue;
    sets.set(`${number.waBusinessAccountId}:${language}`, { number, language });
  }
  return [...sets.values()];
}

export function selectDocumentTemplates(
  ...args: Parameters<typeof selectNumberTemplates>
): TemplateResponse[] {
  return selectNumberTemplates(...args).filter(
    ({ headerMediaKind }) => headerMediaKind === 'document',
  );
}

export function isLinkedNumber({ status }: NumberResponse): boolean {
  return status === 'active' || status === 'error';
}
