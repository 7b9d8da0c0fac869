import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useIsAdmin } from '@/hooks/use-is-admin';

import { ShiftList } from './shift-list';
import { useShifts } from './use-shifts';

export function OnCallScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { query, currentShifts, upcomingShifts } = useShifts();
  const hasShifts = currentShifts.length + upcomingShifts.length > 0;
  const addAction: ButtonProps = {
    icon: 'plus',
    label: t('onCall.add'),
    onPress: () => navigation.navigate('ShiftEditor', {}),
  };

  function renderRota() {
    if (!hasShifts) {
      return (
        <EmptyView
          icon="account-clock-outline"
          title={t('onCall.emptyTitle')}
          message={t('onCall.explanation')}
          action={isAdmin ? addAction : undefined}
        />
      );
    }
    return (
      <>
        <Section title={t('onCall.now')} footnote={t('onCall.explanation')}>
          {currentShifts.length > 0 ? (
            <ShiftList shifts={currentShifts} />
          ) : (
            <RowGroup>
              <SettingsRow icon="account-off-outline" tone="neutral" title={t('onCall.nobody')} />
            </RowGroup>
          )}
        </Section>
        {upcomingShifts.length > 0 && (
          <Section title={t('onCall.upcoming')}>
            <ShiftList shifts={upcomingShifts} />
          </Section>
        )}
      </>
    );
  }

  return (
    <QueryScreen
      title={t('onCall.title')}
      actions={
        isAdmin && hasShifts && <Button variant="text" {...addAction} label={t('common.add')} />
      }
      query={query}
      errorTitle={t('onCall.loadFailed')}
    >
      {renderRota}
    </QueryScreen>
  );
}
