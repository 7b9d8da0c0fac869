import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import type { UserResponse } from '@/lib/api/generated';

import { ColleagueAvatar } from './colleague-avatar';

type MemberListProps = { title: string; users: UserResponse[] };

export function MemberList({ title, users }: MemberListProps) {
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
            onPress={() => navigation.navigate('Member', { userId: user.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
