import { useTranslation } from 'react-i18next';

import { useColleague } from '@/lib/directory/directory-store';
import { getFirstName } from '@/lib/format/names';
import { useSessionStore } from '@/lib/session/session-store';

/** Return "You" or the first name of `userId`; undefined if the user is unknown. */
export function useColleagueName(userId: string | null | undefined): string | undefined {
  const { t } = useTranslation();
  const colleague = useColleague(userId);
  const sessionUserId = useSessionStore((state) => state.session?.user.id);
  if (userId && userId === sessionUserId) return t('common.you');
  return colleague && getFirstName(colleague.name);
}
