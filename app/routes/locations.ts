import { LocationSharingScreen } from '@/components/location-sharing/location-sharing-screen';
import { TeamMapScreen } from '@/components/team-map/team-map-screen';
import { useIsFeatureEnabled } from '@/lib/directory/directory-store';

import { createEntryGuard } from './auth';

const useIsMember = createEntryGuard('main');

function useTeamMapGuard(): boolean {
  const isEnabled = useIsFeatureEnabled('teamMap');
  return useIsMember() && isEnabled;
}

/** These screens close when the teamMap flag goes off. */
export const locationGroup = {
  if: useTeamMapGuard,
  screens: { LocationSharing: LocationSharingScreen, TeamMap: TeamMapScreen },
};
