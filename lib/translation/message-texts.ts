import type { MessagePreview, MessageResponse } from '@/lib/api/generated';

/** The two versions of a translated message. */
type MessageTexts = { original: string; translation: string };

export function getReaderText(
  { body, translations }: Pick<MessagePreview, 'body' | 'translations'>,
  readerLanguage: string,
): string {
  return translations?.[readerLanguage] ?? body;
}

/** Return undefined if the reader has only one version of `message`. */
export function getMessageTexts(
  message: MessageResponse,
  readerLanguage: string,
): MessageTexts | undefined {
  const original = message.bodyOriginal ?? message.body;
  const translation = getReaderText(message, readerLanguage);
  return original === translation ? undefined : { original, translation };
}
