import { createSerialQueue } from '@/lib/async/serial-queue';
import { requestChoice } from '@/lib/feedback/dialogs';
import { formatLanguageName } from '@/lib/format/languages';
import { i18n } from '@/lib/i18n';
import { updateOutboxItem, useOutboxStore, type OutboxItem } from '@/lib/outbox/outbox-store';
import { flushOutbox } from '@/lib/outbox/sender';
import { getSessionUser } from '@/lib/session/session-store';

function hasFailedTranslation(item: OutboxItem): boolean {
  return item.errorCode === 'translation_failed';
}

function listFailedItems(conversationId: string): OutboxItem[] {
  const { items } = useOutboxStore.getState();
  return items
    .filter((item) => item.conversationId === conversationId)
    .filter(hasFailedTranslation);
}

/** The answer applies to every failed item of the conversation. Cancel leaves them in the thread. */
async function askToSendUntranslated({ id, conversationId, targetLanguage = '' }: OutboxItem) {
  if (!listFailedItems(conversationId).some((item) => item.id === id)) return;
  const choice = await requestChoice({
    icon: 'translate-off',
    tone: 'warning',
    title: i18n.t('translation.failed.title'),
    message: i18n.t('translation.failed.message', {
      target: formatLanguageName(targetLanguage),
      source: formatLanguageName(getSessionUser()?.language ?? ''),
    }),
    choices: [
      { value: 'retry', label: i18n.t('translation.failed.retry') },
      { value: undefined, label: i18n.t('common.cancel') },
      { value: 'send', label: i18n.t('translation.failed.send') },
    ],
  });
  if (!choice) return;
  for (const item of listFailedItems(conversationId)) {
    updateOutboxItem(item.id, {
      errorCode: undefined,
      targetLanguage: choice === 'retry' ? item.targetLanguage : undefined,
    });
  }
  void flushOutbox();
}

/** Ask, one dialog at a time, whenever a translation fails. Returns the stop function. */
export function startUntranslatedPrompt(): () => void {
  const enqueuePrompt = createSerialQueue();
  return useOutboxStore.subscribe((state, previousState) => {
    const changedItems = state.items.filter((item) => !previousState.items.includes(item));
    for (const item of changedItems.filter(hasFailedTranslation)) {
      void enqueuePrompt(() => askToSendUntranslated(item));
    }
  });
}
