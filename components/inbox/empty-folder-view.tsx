import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NoNumberView } from '@/components/numbers/no-number-view';
import { SetupChecklist } from '@/components/onboarding/setup-checklist';
import { EmptyView } from '@/components/ui/empty-view';
import type { IconName } from '@/constants/icons';
import { useIsAdmin } from '@/hooks/use-is-admin';
import type { InboxFolder } from '@/lib/api/generated';
import { listNumbersOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { InboxQuery } from '@/lib/inbox/folders';
import { updateInboxQuery } from '@/lib/inbox/selection-store';

import { CardStack } from './card-stack';

const FOLDER_ICONS: Record<InboxFolder, IconName> = {
  new: 'inbox-outline',
  assignedToMe: 'account-check-outline',
  assigned: 'account-multiple-outline',
  following: 'bell-outline',
  mentions: 'at',
  closed: 'check-circle-outline',
};

type EmptyFolderViewProps = { query: InboxQuery; newCount: number };

export function EmptyFolderView({ query, newCount }: EmptyFolderViewProps) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const hasNoNumber = useQuery(listNumbersOptions()).data?.items.length === 0;
  if (hasNoNumber && !isAdmin) return <NoNumberView />;

  if (query.numberId || query.labelId) {
    return (
      <EmptyView
        icon={<CardStack icon="filter-outline" />}
        title={t('inbox.empty.title')}
        message={t('inbox.empty.filtered')}
        action={{
          label: t('inbox.filters.clear'),
          onPress: () => updateInboxQuery({ numberId: undefined, labelId: undefined }),
        }}
      />
    );
  }

  const viewNewAction = {
    label: t('inbox.empty.viewNew', { count: newCount }),
    onPress: () => updateInboxQuery({ folder: 'new' }),
  };
  return (
    <>
      {isAdmin && query.folder === 'new' && <SetupChecklist />}
      <EmptyView
        icon={<CardStack icon={FOLDER_ICONS[query.folder]} />}
        title={t('inbox.empty.title')}
        message={t(`inbox.empty.${query.folder}`)}
        action={query.folder !== 'new' && newCount > 0 ? viewNewAction : undefined}
      />
    </>
  );
}
