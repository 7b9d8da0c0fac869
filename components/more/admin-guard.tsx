import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/form-screen';
import { StateView } from '@/components/ui/state-view';
import { useIsAdmin } from '@/hooks/use-is-admin';

type AdminGuardProps = { children: ReactNode };

/** Replaces a screen when an agent reaches it, as after a demotion while it is open. */
export function AdminGuard({ children }: AdminGuardProps) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();

  if (isAdmin) return children;
  return (
    <FormScreen title={t('more.admin')}>
      <StateView
        icon="lock-outline"
        tone="warning"
        title={t('errors.admin_required')}
        message={t('more.askAdmin')}
      />
    </FormScreen>
  );
}
