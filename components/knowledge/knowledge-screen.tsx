import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionPreview } from '@/components/assistant/question-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { KnowledgeSourceResponse } from '@/lib/api/generated';
import { listKnowledgeSourcesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsAssistantMissing } from '@/lib/assistant/availability';
import { uploadDocument } from '@/lib/knowledge/source-actions';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

import { AddSourceSheet } from './add-source-sheet';
import { SourceRow } from './source-row';

export function KnowledgeScreen() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAssistantMissing = useIsAssistantMissing();
  const options = listKnowledgeSourcesOptions();
  const query = useQuery(options);
  const upload = useMutation({
    mutationFn: uploadDocument,
    meta: { invalidates: [options.queryKey] },
  });
  useInvalidateOnEvents(['knowledge.updated'], options.queryKey);
  const addAction = { icon: 'plus', onPress: () => setIsSheetVisible(true) } as const;

  function renderSources(sources: KnowledgeSourceResponse[]) {
    if (sources.length === 0) {
      return (
        <EmptyView
          icon="book-open-variant"
          title={t('knowledge.emptyTitle')}
          message={t('knowledge.emptyMessage')}
          action={{ ...addAction, label: t('knowledge.add') }}
        />
      );
    }
    const readyCount = sources.filter((source) => source.status === 'ready').length;
    return (
      <>
        <Section
          title={t('knowledge.sources')}
          detail={t('knowledge.readyCount', { ready: readyCount, total: sources.length })}
        >
          <RowGroup>
            {sources.map((source) => (
              <SourceRow key={source.id} source={source} />
            ))}
          </RowGroup>
        </Section>
        {!isAssistantMissing && <QuestionPreview />}
      </>
    );
  }

  return (
    <>
      <QueryScreen
        title={t('knowledge.title')}
        actions={<Button {...addAction} variant="text" label={t('common.add')} />}
        query={query}
        errorTitle={t('knowledge.loadFailed')}
      >
        {({ items }) => (
          <>
            {isAssistantMissing && (
              <Banner
                tone="warning"
                icon="creation"
                title={t('assistant.notConfigured')}
                message={t('errors.language_model_not_configured')}
              />
            )}
            {upload.isPending && (
              <Banner
                tone="primary"
                icon="tray-arrow-up"
                title={t('knowledge.uploading')}
                message={upload.variables.name}
              />
            )}
            {renderSources(items)}
          </>
        )}
      </QueryScreen>
      <AddSourceSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        onPickDocument={upload.mutate}
      />
    </>
  );
}
