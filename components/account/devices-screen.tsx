import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import type { DeviceSessionResponse } from '@/lib/api/generated';
import {
  listDeviceSessionsOptions,
  listDeviceSessionsQueryKey,
  revokeDeviceSessionMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { confirmAction } from '@/lib/feedback/dialogs';
import { formatRelativeTime, formatShortDate } from '@/lib/format/dates';

type DeviceRowProps = { session: DeviceSessionResponse };

function DeviceRow({ session }: DeviceRowProps) {
  const { t } = useTranslation();
  const name = session.deviceName ?? t('account.devices.unknown');
  const revocation = useMutation({
    ...revokeDeviceSessionMutation(),
    meta: { invalidates: [listDeviceSessionsQueryKey()] },
  });

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      icon: 'logout',
      title: t('account.devices.signOutQuestion', { name }),
      message: t('account.devices.signOutMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate({ path: { session_id: session.id } });
  }

  return (
    <SettingsRow
      icon="cellphone"
      tone={session.isCurrent ? 'success' : 'neutral'}
      title={name}
      subtitle={
        session.isCurrent
          ? t('account.devices.since', { date: formatShortDate(session.createdAt) })
          : t('account.devices.lastActive', { time: formatRelativeTime(session.refreshedAt) })
      }
      trailing={
        session.isCurrent ? (
          <Tag tone="success" label={t('account.devices.current')} />
        ) : (
          <IconButton
            icon="logout"
            color="error"
            accessibilityLabel={t('account.devices.signOut', { name })}
            isLoading={revocation.isPending}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useQuery(listDeviceSessionsOptions());

  return (
    <QueryScreen
      title={t('account.devices.title')}
      query={query}
      errorTitle={t('account.devices.loadFailed')}
    >
      {({ items }) => (
        <Section title={t('account.devices.heading')} footnote={t('account.devices.footnote')}>
          <RowGroup>
            {items.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </RowGroup>
        </Section>
      )}
    </QueryScreen>
  );
}
