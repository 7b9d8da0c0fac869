import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import type { Tone } from '@/constants/theme';
import type { RecipientResponse, RecipientStatus } from '@/lib/api/generated';
import { formatContactName } from '@/lib/directory/display-names';

const STATUS_TONES: Record<RecipientStatus, Tone> = {
  pending: 'neutral',
  sending: 'primary',
  sent: 'success',
  failed: 'error',
  skipped: 'warning',
  cancelled: 'neutral',
};

type RecipientRowProps = { recipient: RecipientResponse };

export function RecipientRow({ recipient }: RecipientRowProps) {
  const { conversationId, contact, status, skipReason, errorCode } = recipient;
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getReason() {
    if (skipReason) return t(`broadcasts.skipReasons.${skipReason}`);
    return errorCode ? t(`conversation.failures.${errorCode}`) : undefined;
  }

  return (
    <SettingsRow
      leading={<Avatar personId={contact.id} name={contact.name} size={32} />}
      title={formatContactName(contact)}
      subtitle={getReason()}
      trailing={<Tag label={t(`broadcasts.results.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    />
  );
}
