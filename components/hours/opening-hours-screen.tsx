import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { OpeningIntervalRequest } from '@/lib/api/generated';
import {
  getOpeningHoursOptions,
  getOpeningHoursQueryKey,
  replaceOpeningHoursMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { showToast } from '@/lib/feedback/toasts';
import { WEEKDAYS } from '@/lib/hours/clock-times';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

import { ClosuresSection } from './closures-section';
import { DayRow } from './day-row';
import { HoursStatusBanner } from './hours-status-banner';

export function OpeningHoursScreen() {
  const { t } = useTranslation();
  const query = useQuery(getOpeningHoursOptions());
  const [draft, setDraft] = useState<OpeningIntervalRequest[]>();
  const save = useMutation({
    ...replaceOpeningHoursMutation(),
    onSuccess(hours, { body }) {
      queryClient.setQueryData(getOpeningHoursQueryKey(), hours);
      setDraft((currentDraft) => (currentDraft === body.items ? undefined : currentDraft));
      showToast(t('common.saved'));
    },
  });
  useDiscardGuard(draft !== undefined);
  useInvalidateOnEvents(['hours.updated'], getOpeningHoursQueryKey());

  const saveButton = (
    <Button
      variant="text"
      label={t('common.save')}
      isDisabled={!draft}
      isLoading={save.isPending}
      onPress={() => draft && save.mutate({ body: { items: draft } })}
    />
  );

  return (
    <QueryScreen
      title={t('hours.title')}
      actions={saveButton}
      query={query}
      errorTitle={t('hours.loadFailed')}
    >
      {(hours) => (
        <>
          <HoursStatusBanner hours={hours} />
          <Section title={t('hours.everyWeek')}>
            <RowGroup dividerInset={spacing.medium}>
              {WEEKDAYS.map((weekday) => (
                <DayRow
                  key={weekday}
                  weekday={weekday}
                  intervals={draft ?? hours.items}
                  onChange={setDraft}
                />
              ))}
            </RowGroup>
          </Section>
          <ClosuresSection />
        </>
      )}
    </QueryScreen>
  );
}
