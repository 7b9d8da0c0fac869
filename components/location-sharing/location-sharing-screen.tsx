import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { QueryScreen } from '@/components/ui/query-screen';
import { reloadSharing, turnSharingOff } from '@/lib/location/sharing-actions';
import { useSharingStore } from '@/lib/location/sharing-store';

import { DeviceSection } from './device-section';
import { ModeSection } from './mode-section';
import { SharingBanner } from './sharing-banner';
import { useSharingStatus } from './use-sharing-status';
import { VisibilitySection } from './visibility-section';

export function LocationSharingScreen() {
  const { t } = useTranslation();
  const { sharing, hasPositionError } = useSharingStore();
  const isActive = useSharingStatus()?.state === 'active';
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['location-sharing'],
    queryFn: () => reloadSharing().then(() => null),
  });
  const stopAction = { label: t('sharing.stop'), onPress: turnSharingOff };

  return (
    <QueryScreen
      title={t('sharing.title')}
      query={{ data: sharing, error, isFetching, refetch }}
      errorTitle={t('sharing.loadFailed')}
    >
      {(data) => (
        <>
          <SharingBanner action={isActive ? stopAction : undefined} />
          {isActive && data.isThisDevice && hasPositionError && (
            <Banner
              tone="warning"
              icon="crosshairs-question"
              title={t('sharing.positionError.title')}
              message={t('sharing.positionError.message')}
            />
          )}
          <ModeSection sharing={data} />
          <VisibilitySection />
          <DeviceSection />
        </>
      )}
    </QueryScreen>
  );
}
