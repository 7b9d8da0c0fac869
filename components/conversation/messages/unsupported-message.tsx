import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import type { MessageResponse } from '@/lib/api/generated';

import { Bubble } from './bubble';
import { BubbleFooter } from './bubble-footer';
import { getBubblePalette } from './bubble-palette';

type UnsupportedMessageProps = { message: MessageResponse };

export function UnsupportedMessage({ message }: UnsupportedMessageProps) {
  const { t } = useTranslation();
  const { text, subtleText } = getBubblePalette(message);

  return (
    <Bubble message={message}>
      <View style={styles.heading}>
        <Icon name="message-question-outline" size={16} color={subtleText} />
        <AppText variant="bodySmall" weight="semibold" color={subtleText}>
          {t('conversation.unsupported.title')}
        </AppText>
      </View>
      <AppText color={message.body ? text : subtleText}>
        {message.body || t('conversation.unsupported.message')}
      </AppText>
      <BubbleFooter message={message} />
    </Bubble>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.compact },
});
