import { useTranslation } from 'react-i18next';

import { getBubblePalette } from '@/components/conversation/messages/bubble-palette';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { InlineLink } from '@/components/ui/inline-link';
import type { MessageResponse } from '@/lib/api/generated';
import { formatLanguageName } from '@/lib/format/languages';

import type { DisplayedText } from './use-displayed-text';

type TranslationToggleProps = { message: MessageResponse; displayedText: DisplayedText };

export function TranslationToggle({ message, displayedText }: TranslationToggleProps) {
  const { t } = useTranslation();
  const { hasTranslation, isOriginal, toggleVersion } = displayedText;
  const { subtleText, link } = getBubblePalette(message);
  if (!hasTranslation) return null;

  const sourceLanguage = message.direction === 'in' && message.langOriginal;
  return (
    <>
      <Icon name="translate" size={13} color={subtleText} />
      {sourceLanguage ? (
        <AppText variant="labelMedium" color={subtleText}>
          {`${formatLanguageName(sourceLanguage)} ·`}
        </AppText>
      ) : null}
      <InlineLink
        color={link}
        label={t(isOriginal ? 'translation.showTranslation' : 'translation.showOriginal')}
        onPress={toggleVersion}
      />
    </>
  );
}
