import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import type { UserResponse } from '@/lib/api/generated';

import { ColleagueAvatar } from './colleague-avatar';

type MemberListProps = { title: string; users: UserResponse[] };

export function MemberList({ title, users }: MemberListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (users.length === 0) return null;
  return (
    <Section title={title} detail={String(users.length)}>
      <RowGroup dividerInset={64}>
        {users.map((user) => (
          <SettingsRow
            key={user.id}
            leading={<ColleagueAvatar user={user} />}
            title={user.name}
            subtitle={user.email}
            trailing={
              user.role === 'admin' && <Tag tone="primary" label={t('common.roles.admin')} />
            }
            onPress={() => navigation.navigate('Member', { userId: user.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
