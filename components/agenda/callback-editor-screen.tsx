import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/query-screen';
import { listCallbacksOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { CallbackForm } from './callback-form';

type CallbackEditorScreenProps = StaticScreenProps<{ conversationId: string }>;

/** Edits the conversation's open callback, or books one if it has none. */
export function CallbackEditorScreen({ route }: CallbackEditorScreenProps) {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  // The form copies its initial values once, so they must not come from an earlier visit.
  const query = useQuery({ ...listCallbacksOptions({ query: { conversationId } }), gcTime: 0 });

  if (query.data) {
    return <CallbackForm conversationId={conversationId} callback={query.data.items[0]} />;
  }
  return (
    <QueryScreen
      title={t('agenda.editor.title')}
      query={query}
      errorTitle={t('agenda.editor.loadFailed')}
    >
      {() => null}
    </QueryScreen>
  );
}
