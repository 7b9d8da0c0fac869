import { useNavigation } from '@react-navigation/native';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useIsAdmin } from '@/hooks/use-is-admin';
import type { ShiftResponse } from '@/lib/api/generated';
import { useColleague } from '@/lib/directory/directory-store';
import { formatDateTime } from '@/lib/format/dates';

type ShiftRowProps = { shift: ShiftResponse };

function ShiftRow({ shift }: ShiftRowProps) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const user = useColleague(shift.userId);

  return (
    <SettingsRow
      leading={user && <ColleagueAvatar user={user} />}
      title={user?.name ?? ''}
      subtitle={`${formatDateTime(shift.start)} – ${formatDateTime(shift.end)}`}
      onPress={isAdmin ? () => navigation.navigate('ShiftEditor', { shift }) : undefined}
    />
  );
}

type ShiftListProps = { shifts: ShiftResponse[] };

export function ShiftList({ shifts }: ShiftListProps) {
  return (
    <RowGroup dividerInset={64}>
      {shifts.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} />
      ))}
    </RowGroup>
  );
}
