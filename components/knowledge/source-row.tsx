import { useMutation } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import type { KnowledgeSourceResponse } from '@/lib/api/generated';
import {
  deleteKnowledgeSourceMutation,
  listKnowledgeSourcesQueryKey,
  reindexKnowledgeSourceMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { confirmAction } from '@/lib/feedback/dialogs';
import { formatShortDate } from '@/lib/format/dates';

import { KIND_STYLES, STATUS_STYLES } from './source-styles';

type SourceRowProps = { source: KnowledgeSourceResponse };

export function SourceRow({ source }: SourceRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const meta = { invalidates: [listKnowledgeSourcesQueryKey()] };
  const reindexing = useMutation({ ...reindexKnowledgeSourceMutation(), meta });
  const deletion = useMutation({ ...deleteKnowledgeSourceMutation(), meta });
  const { kind, title, status, errorCode, indexedAt } = source;
  const path = { source_id: source.id };

  async function deleteSource() {
    const isConfirmed = await confirmAction({
      icon: 'delete-outline',
      title: t('knowledge.deleteQuestion', { title }),
      message: t('knowledge.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path });
  }

  const actions: SheetAction[] = [
    { title: t('knowledge.reindex'), icon: 'refresh', onPress: () => reindexing.mutate({ path }) },
    {
      title: t('common.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: deleteSource,
    },
  ];
  if (kind !== 'document') {
    const onPress = () => navigation.navigate('KnowledgeEditor', { kind, source });
    actions.unshift({ title: t('common.edit'), icon: 'pencil-outline', onPress });
  }
  const details = [
    t(`knowledge.kinds.${kind}`),
    indexedAt && t('knowledge.updated', { date: formatShortDate(indexedAt) }),
  ];

  return (
    <>
      <SettingsRow
        {...KIND_STYLES[kind]}
        title={title}
        subtitle={
          errorCode ? t(`knowledge.errors.${errorCode}`) : details.filter(Boolean).join(' · ')
        }
        trailing={<Tag {...STATUS_STYLES[status]} label={t(`knowledge.statuses.${status}`)} />}
        hasChevron={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={title}
        actions={actions}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
