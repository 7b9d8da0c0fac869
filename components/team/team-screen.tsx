import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import {
  listInvitationsOptions,
  listInvitationsQueryKey,
  listUsersOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

import { InvitationRow } from './invitation-row';
import { MemberList } from './member-list';

export function TeamScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usersQuery = useQuery(listUsersOptions());
  const invitationsQuery = useQuery(listInvitationsOptions());
  const invitations = invitationsQuery.data?.items ?? [];
  useInvalidateOnEvents(['user.updated'], listInvitationsQueryKey());

  return (
    <QueryScreen
      title={t('team.title')}
      actions={
        <Button
          variant="text"
          icon="plus"
          label={t('team.invite')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
      query={usersQuery}
      errorTitle={t('team.loadFailed')}
    >
      {({ items }) => (
        <>
          {!usersQuery.error && (
            <ErrorBanner
              title={t('team.invitations.loadFailed')}
              error={invitationsQuery.error}
              onRetry={invitationsQuery.refetch}
            />
          )}
          {invitations.length > 0 && (
            <Section title={t('team.invitations.title')}>
              <RowGroup>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </RowGroup>
            </Section>
          )}
          {(['admin', 'agent'] as const).map((role) => (
            <MemberList
              key={role}
              title={t(`team.members.${role}`)}
              users={items.filter((user) => user.isActive && user.role === role)}
            />
          ))}
          <MemberList
            title={t('team.deactivated')}
            users={items.filter((user) => !user.isActive)}
          />
        </>
      )}
    </QueryScreen>
  );
}
