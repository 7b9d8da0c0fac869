import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import type { ContactResponse } from '@/lib/api/generated';
import { copyText } from '@/lib/feedback/clipboard';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';

type ContactSummaryProps = { contact: ContactResponse };

export function ContactSummary({ contact: { id, name, phoneE164 } }: ContactSummaryProps) {
  const { t } = useTranslation();
  const phoneNumber = phoneE164 && formatPhoneNumber(phoneE164);

  return (
    <Card style={styles.card}>
      <Avatar personId={id} name={name} size={52} />
      <View style={styles.titles}>
        <AppText variant="titleLarge" numberOfLines={2}>
          {name ?? t('inbox.unknownContact')}
        </AppText>
        <AppText color="onSurfaceVariant">{phoneNumber ?? t('contacts.noPhoneNumber')}</AppText>
      </View>
      {phoneNumber ? (
        <IconButton
          icon="content-copy"
          iconSize={20}
          accessibilityLabel={t('contacts.copyPhoneNumber', { phoneNumber })}
          onPress={() => copyText(phoneNumber)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  titles: { flex: 1 },
});
