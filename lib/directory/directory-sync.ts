import { QueryObserver } from '@tanstack/react-query';

import {
  getCapabilitiesOptions,
  getOrganisationOptions,
  getOrganisationQueryKey,
  listFeaturesOptions,
  listFeaturesQueryKey,
  listLabelsOptions,
  listLabelsQueryKey,
  listNumbersOptions,
  listNumbersQueryKey,
  listUsersOptions,
  listUsersQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { combineStopFunctions } from '@/lib/async/stop-functions';
import { invalidateOnEvents } from '@/lib/realtime/query-invalidation';

import { useDirectoryStore } from './directory-store';

/**
 * Copy the results of the directory's queries into its store, so that invalidating one of their
 * keys updates every screen. Returns the stop function.
 */
export function startDirectorySync(): () => void {
  return combineStopFunctions([
    new QueryObserver(queryClient, getCapabilitiesOptions()).subscribe(({ data }) => {
      if (data) useDirectoryStore.setState({ capabilities: data });
    }),
    new QueryObserver(queryClient, getOrganisationOptions()).subscribe(({ data }) => {
      if (data) useDirectoryStore.setState({ organisation: data });
    }),
    new QueryObserver(queryClient, listUsersOptions()).subscribe(({ data }) => {
      if (data) useDirectoryStore.setState({ users: data.items });
    }),
    new QueryObserver(queryClient, listNumbersOptions()).subscribe(({ data }) => {
      if (data) useDirectoryStore.setState({ numbers: data.items });
    }),
    new QueryObserver(queryClient, listLabelsOptions()).subscribe(({ data }) => {
      if (data) useDirectoryStore.setState({ labels: data.items });
    }),
    new QueryObserver(queryClient, listFeaturesOptions()).subscribe(({ data }) => {
      if (data) useDirectoryStore.setState({ features: data.items });
    }),
    invalidateOnEvents(['feature.updated'], listFeaturesQueryKey()),
    invalidateOnEvents(['hours.updated'], getOrganisationQueryKey()),
    invalidateOnEvents(['label.updated', 'label.deleted'], listLabelsQueryKey()),
    invalidateOnEvents(['number.updated'], listNumbersQueryKey()),
    invalidateOnEvents(['user.updated'], listUsersQueryKey()),
  ]);
}
