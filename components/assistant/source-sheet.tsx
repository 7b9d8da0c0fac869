import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { getKnowledgeSourceOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { openSource } from '@/lib/knowledge/source-actions';

type SourceSheetProps = { sourceId: string; title: string; onDismiss: () => void };

export function SourceSheet({ sourceId, title, onDismiss }: SourceSheetProps) {
  const { t } = useTranslation();
  const query = useQuery(getKnowledgeSourceOptions({ path: { source_id: sourceId } }));
  const opening = useMutation({ mutationFn: openSource });
  const source = query.data;

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={source && t(`knowledge.kinds.${source.kind}`)}
      onDismiss={onDismiss}
    >
      <ErrorBanner
        title={t('assistant.sourceFailed')}
        error={query.error}
        onRetry={query.refetch}
      />
      {query.isPending && <ListSkeleton rowCount={1} />}
      {source?.kind === 'note' && <AppText selectable>{source.content}</AppText>}
      {source && source.kind !== 'note' && (
        <Button
          variant="tonal"
          icon="open-in-new"
          label={t('assistant.openSource')}
          isLoading={opening.isPending}
          onPress={() => opening.mutate(source)}
        />
      )}
    </BottomSheet>
  );
}
