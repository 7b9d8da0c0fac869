import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { listNumbersOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { NoNumberView } from './no-number-view';
import { NumberRow } from './number-row';

export function NumbersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(listNumbersOptions());

  return (
    <QueryScreen title={t('numbers.title')} query={query} errorTitle={t('numbers.loadFailed')}>
      {({ items }) =>
        items.length === 0 ? (
          <NoNumberView />
        ) : (
          <>
            <RowGroup dividerInset={68}>
              {items.map((number) => (
                <NumberRow
                  key={number.id}
                  number={number}
                  onPress={() => navigation.navigate('NumberSettings', { numberId: number.id })}
                />
              ))}
            </RowGroup>
            <Button
              variant="tonal"
              icon="plus"
              label={t('numbers.link.title')}
              onPress={() => navigation.navigate('LinkNumber')}
            />
          </>
        )
      }
    </QueryScreen>
  );
}
