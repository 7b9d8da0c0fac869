import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { radii, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { formatCallerName } from '@/lib/calls/call-labels';
import type { ActiveCall } from '@/lib/calls/call-store';
import { getServices } from '@/lib/device/services';
import { formatLanguageName } from '@/lib/format/languages';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';

import { useIsShortWindow } from '../round-button';
import { useCallStatus } from './use-call-status';

type CallerSummaryProps = { call: ActiveCall; hasAvatar: boolean };

export function CallerSummary({ call, hasAvatar }: CallerSummaryProps) {
  const { t } = useTranslation();
  const borderColor = useColorTokens().outlineVariant;
  const avatarSize = useIsShortWindow() ? 48 : 100;
  const status = useCallStatus(call);
  const contact = call.details?.contact;
  const phoneNumber = contact?.name && contact.phoneE164 && formatPhoneNumber(contact.phoneE164);
  const hasAudio = call.phase === 'connected' && !call.isOnHold && !call.isReconnecting;

  return (
    <View style={styles.summary}>
      {hasAvatar && (
        <View style={[styles.ring, { borderColor }]}>
          <Avatar personId={contact?.id ?? call.id} name={contact?.name} size={avatarSize} />
        </View>
      )}
      <AppText role="heading" variant="displaySmall" isCentered numberOfLines={2}>
        {contact ? formatCallerName(contact) : call.name}
      </AppText>
      {contact && (
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
          {[phoneNumber, formatLanguageName(contact.language)].filter(Boolean).join(' · ')}
        </AppText>
      )}
      <View style={styles.status}>
        {hasAudio && <Icon name="waveform" color="success" />}
        <AppText
          role={hasAudio ? 'timer' : 'status'}
          variant="titleLarge"
          color={hasAudio ? 'success' : 'onSurfaceVariant'}
          isTabular
        >
          {status}
        </AppText>
        {call.isOnHold && (
          <Button
            variant="text"
            label={t('calls.active.resume')}
            onPress={() => getServices().systemCallScreen.resumeCall(call.id)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexGrow: 1, gap: spacing.xsmall, justifyContent: 'center' },
  ring: {
    borderRadius: radii.full,
    borderWidth: 1,
    marginBottom: spacing.xsmall,
    padding: spacing.small,
  },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.compact },
});
