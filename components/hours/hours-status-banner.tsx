import { useMutation } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { OpeningHoursResponse } from '@/lib/api/generated';
import {
  getOpeningHoursQueryKey,
  setTimezoneMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDate } from '@/lib/format/dates';

import { formatTimezone, useTimezoneOptions } from './use-timezone-options';

type HoursStatusBannerProps = { hours: OpeningHoursResponse };

export function HoursStatusBanner({ hours }: HoursStatusBannerProps) {
  const { t } = useTranslation();
  const { items, isOpen, nextChangeAt, timezone } = hours;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const timezoneOptions = useTimezoneOptions(timezone);
  const timezoneChange = useMutation({
    ...setTimezoneMutation(),
    meta: { invalidates: [getOpeningHoursQueryKey()] },
  });

  function formatStatus() {
    if (items.length === 0 && isOpen) return t('hours.status.unset');
    if (!nextChangeAt) return t(isOpen ? 'hours.status.open' : 'hours.status.closed');
    const time = formatDate(nextChangeAt, isToday(nextChangeAt) ? 'HH:mm' : 'EEE d MMM HH:mm');
    return t(isOpen ? 'hours.status.openUntil' : 'hours.status.closedUntil', { time });
  }

  return (
    <>
      <Banner
        tone={isOpen && items.length > 0 ? 'success' : 'neutral'}
        icon={isOpen ? 'clock-check-outline' : 'weather-night'}
        title={formatStatus()}
        message={`${t('hours.timezone')}: ${formatTimezone(timezone)}`}
        action={{
          label: t('hours.changeTimezone'),
          isLoading: timezoneChange.isPending,
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={t('hours.timezone')}
        options={timezoneOptions}
        selectedValue={timezone}
        onSelect={(value) => timezoneChange.mutate({ body: { timezone: value } })}
      />
    </>
  );
}
