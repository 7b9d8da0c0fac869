import { useTranslation } from 'react-i18next';

import { ComposerHint } from '@/components/conversation/composer/composer-hint';
import { useSessionUser } from '@/hooks/use-session-user';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatLanguageName } from '@/lib/format/languages';

type TranslationHintProps = { contactLanguage: string };

export function TranslationHint({ contactLanguage }: TranslationHintProps) {
  const { t } = useTranslation();
  const user = useSessionUser();
  const capabilities = useDirectoryStore((state) => state.capabilities);
  if (contactLanguage === user.language || !capabilities) return null;

  if (!capabilities.translation) {
    return (
      <ComposerHint icon="translate-off" color="onSurfaceSubtle" text={t('translation.off')} />
    );
  }
  const text = t('translation.sendsIn', { language: formatLanguageName(contactLanguage) });
  return <ComposerHint icon="translate" color="onSurfaceVariant" text={text} />;
}
