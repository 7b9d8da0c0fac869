import { useQuery } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parseIncompletePhoneNumber,
} from 'libphonenumber-js/min';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { showErrorToast } from '@/lib/api/error-messages';
import { searchContactsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { parsePhoneNumber } from '@/lib/format/phone-numbers';

function formatDigits(digits: string, country: string): string {
  if (/[*#]/.test(digits)) return digits;
  return formatIncompletePhoneNumber(digits, isSupportedCountry(country) ? country : undefined);
}

type DialledNumberProps = { digits: string; country: string; onPaste: (digits: string) => void };

/** The typed number, with the name of the contact who has it. */
export function DialledNumber({ digits, country, onPaste }: DialledNumberProps) {
  const { t } = useTranslation();
  const phoneE164 = parsePhoneNumber(digits, country);
  const { data } = useQuery({
    ...searchContactsOptions({ query: { query: phoneE164 ?? '' } }),
    enabled: phoneE164 !== undefined,
  });
  const contact = data?.items.find((item) => item.phoneE164 === phoneE164);

  async function pasteNumber() {
    const text = await getStringAsync();
    onPaste(parsePhoneNumber(text, country) ?? parseIncompletePhoneNumber(text));
  }

  return (
    <View style={styles.display}>
      {digits ? (
        <AppText variant="displaySmall" weight="semibold" isCentered aria-live="polite">
          {formatDigits(digits, country)}
        </AppText>
      ) : (
        <Button
          variant="text"
          icon="content-paste"
          label={t('calls.keypad.paste')}
          onPress={() => pasteNumber().catch(showErrorToast)}
        />
      )}
      {contact?.name ? (
        <View style={styles.contact}>
          <Avatar personId={contact.id} name={contact.name} size={22} />
          <AppText weight="semibold" color="accent" numberOfLines={1} style={styles.name}>
            {contact.name}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, gap: spacing.xsmall, justifyContent: 'center', minHeight: 60 },
  contact: { flexDirection: 'row', gap: spacing.compact, justifyContent: 'center' },
  name: { flexShrink: 1 },
});
