import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ContentTile } from '@/components/attachments/content-tile';
import { Bubble } from '@/components/conversation/messages/bubble';
import { BubbleFooter } from '@/components/conversation/messages/bubble-footer';
import { BubbleInset } from '@/components/conversation/messages/bubble-inset';
import { getBubblePalette } from '@/components/conversation/messages/bubble-palette';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { SettingsRow } from '@/components/ui/settings-row';
import type { MessageResponse } from '@/lib/api/generated';
import { formatMoney } from '@/lib/quotes/decimals';

type QuoteMessageProps = { message: MessageResponse };

export function QuoteMessage({ message }: QuoteMessageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quote } = message;

  return (
    <Bubble message={message}>
      {quote && (
        <BubbleInset>
          <ContentTile>
            <SettingsRow
              leading={<IconTile icon="file-pdf-box" tone="error" size={40} />}
              title={t('quotes.numbered', { number: quote.number })}
              subtitle={t('quotes.cardDetails', {
                total: formatMoney(quote.total, quote.currency),
              })}
              onPress={() => navigation.navigate('QuotePreview', { quoteId: quote.id })}
            />
          </ContentTile>
        </BubbleInset>
      )}
      {/* MessageText would turn the quote's number into a phone link. */}
      <AppText color={getBubblePalette(message).text}>{message.body}</AppText>
      <BubbleFooter message={message} />
    </Bubble>
  );
}
