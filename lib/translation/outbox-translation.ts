import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import { translateText } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { useInboxStore } from '@/lib/inbox/inbox-store';
import { updateOutboxItem, type OutboxItem } from '@/lib/outbox/outbox-store';
import { getSessionUser } from '@/lib/session/session-store';

type TranslatedFields = NonNullable<OutboxItem['translatedFields']>;

/** Return the contact's language if a reply must be translated into it. */
export function getTargetLanguage(conversationId: string): string | undefined {
  const language = useInboxStore.getState().conversationsById[conversationId]?.contact.language;
  const isAvailable = useDirectoryStore.getState().capabilities?.translation;
  return isAvailable && language !== getSessionUser()?.language ? language : undefined;
}

async function requestTranslation(text: string, to: string): Promise<TranslatedFields> {
  try {
    const { data } = await translateText({ body: { text, to } });
    if (data.detectedLang === to) return { body: text };
    return { body: data.text, bodyOriginal: text, langOriginal: data.detectedLang };
  } catch (error) {
    const isTranslationFailure =
      hasErrorCode(error, 'translation_failed') ||
      hasErrorCode(error, 'language_model_not_configured');
    // Without a status the error is not transient, so the user decides instead of a retry timer.
    throw isTranslationFailure ? new ApiError('translation_failed', String(error)) : error;
  }
}

/** Return the request fields that replace the item's body. The result is stored with the item. */
export async function translateOutboxItem(item: OutboxItem): Promise<TranslatedFields | undefined> {
  const { body } = item.content;
  if (!item.targetLanguage || !body) return undefined;
  const translatedFields =
    item.translatedFields ?? (await requestTranslation(body, item.targetLanguage));
  updateOutboxItem(item.id, { translatedFields });
  return translatedFields;
}
