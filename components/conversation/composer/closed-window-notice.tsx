import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import type { ConversationResponse } from '@/lib/api/generated';
import { formatContactName } from '@/lib/directory/display-names';
import { useDraftText } from '@/lib/threads/draft-store';

type ClosedWindowNoticeProps = { conversation: ConversationResponse };

/** Replaces the message field while WhatsApp accepts no free text. */
export function ClosedWindowNotice({ conversation }: ClosedWindowNoticeProps) {
  const { t } = useTranslation();
  const draftText = useDraftText(conversation.id);

  return (
    <>
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {t('conversation.window.templatesOnly', { name: formatContactName(conversation.contact) })}
      </AppText>
      {draftText ? (
        <AppText variant="labelMedium" color="onSurfaceSubtle" numberOfLines={3} selectable>
          {t('conversation.window.savedDraft', { text: draftText })}
        </AppText>
      ) : null}
    </>
  );
}
