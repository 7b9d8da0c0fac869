import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/form-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { StateView } from '@/components/ui/state-view';
import { Tag } from '@/components/ui/tag';
import { useSessionUser } from '@/hooks/use-session-user';
import type { UserResponse } from '@/lib/api/generated';
import { useColleague } from '@/lib/directory/directory-store';

import { ColleagueAvatar } from './colleague-avatar';
import { RoleSection } from './role-section';
import { useMemberActions } from './use-member-actions';

type MemberSettingsProps = { member: UserResponse };

function MemberSettings({ member }: MemberSettingsProps) {
  const { t } = useTranslation();
  const canResetMfa = useSessionUser().id !== member.id && member.mfaEnabled;
  const { changeRole, deactivateMember, reactivateMember, resetMfa } = useMemberActions(member);

  return (
    <>
      <RowGroup>
        <SettingsRow
          leading={<ColleagueAvatar user={member} size={44} />}
          title={member.name}
          subtitle={member.email}
          trailing={!member.isActive && <Tag label={t('team.deactivated')} />}
        />
      </RowGroup>
      <RoleSection value={member.role} onChange={changeRole} />
      <Section title={t('team.access')}>
        <RowGroup>
          <SettingsRow
            icon="shield-check-outline"
            tone="neutral"
            title={t('mfa.title')}
            value={t(member.mfaEnabled ? 'common.on' : 'common.off')}
          />
          {canResetMfa && (
            <SettingsRow
              icon="shield-refresh-outline"
              title={t('team.resetMfa')}
              hasChevron={false}
              onPress={resetMfa}
            />
          )}
          {member.isActive ? (
            <SettingsRow
              icon="account-off-outline"
              title={t('team.deactivation.action')}
              isDestructive
              onPress={deactivateMember}
            />
          ) : (
            <SettingsRow
              icon="account-check-outline"
              tone="success"
              title={t('team.reactivate')}
              hasChevron={false}
              onPress={reactivateMember}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

type MemberScreenProps = StaticScreenProps<{ userId: string }>;

export function MemberScreen({ route }: MemberScreenProps) {
  const { t } = useTranslation();
  const member = useColleague(route.params.userId);

  return (
    <FormScreen title={t('team.member')}>
      {member ? (
        <MemberSettings member={member} />
      ) : (
        <StateView icon="account-off-outline" tone="neutral" title={t('errors.not_found')} />
      )}
    </FormScreen>
  );
}
