import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { SettingsRow } from '@/components/ui/settings-row';
import type { ConversationResponse } from '@/lib/api/generated';

import { useContactPoint } from './use-contact-point';

type ContactPointCardProps = { conversation: ConversationResponse };

export function ContactPointCard({ conversation: { id, contact } }: ContactPointCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savedPoint } = useContactPoint(contact.id);
  const fault = savedPoint ? { point: savedPoint, address: contact.address } : undefined;
  const hint = t(savedPoint ? 'teamMap.point.savedHint' : 'teamMap.point.missingHint');

  return (
    <Card padding="none">
      <SettingsRow
        icon={savedPoint ? 'map-marker-check-outline' : 'map-marker-outline'}
        tone={savedPoint ? 'success' : 'neutral'}
        title={t('teamMap.point.title')}
        subtitle={savedPoint === undefined ? undefined : hint}
        onPress={() => navigation.navigate('TeamMap', { conversationId: id, fault })}
      />
    </Card>
  );
}
