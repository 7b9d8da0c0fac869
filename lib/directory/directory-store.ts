import { create } from 'zustand';

import type {
  CapabilitiesResponse,
  FeatureKey,
  FeatureResponse,
  LabelResponse,
  NumberResponse,
  OrganisationResponse,
  UserResponse,
} from '@/lib/api/generated';
import { registerCache } from '@/lib/cache/persistence';

type DirectoryState = {
  organisation?: OrganisationResponse;
  capabilities?: CapabilitiesResponse;
  /** Includes deactivated users, whose names still appear on their messages. */
  users: UserResponse[];
  numbers: NumberResponse[];
  labels: LabelResponse[];
  features: FeatureResponse[];
};

/** The organisation's small lists, available offline. */
export const useDirectoryStore = create<DirectoryState>(() => ({
  users: [],
  numbers: [],
  labels: [],
  features: [],
}));

registerCache('directory', useDirectoryStore);

export function useColleague(userId: string | null | undefined): UserResponse | undefined {
  return useDirectoryStore((state) => state.users.find((user) => user.id === userId));
}

export function useBusinessNumber(numberId: string | undefined): NumberResponse | undefined {
  return useDirectoryStore((state) => state.numbers.find((number) => number.id === numberId));
}

export function useLabel(labelId: string | undefined): LabelResponse | undefined {
  return useDirectoryStore((state) => state.labels.find((label) => label.id === labelId));
}

/** Return false until the organisation's flags have loaded. */
export function isFeatureEnabled(key: FeatureKey, state = useDirectoryStore.getState()): boolean {
  return state.features.some((feature) => feature.key === key && feature.enabled);
}

export function useIsFeatureEnabled(key: FeatureKey): boolean {
  return useDirectoryStore((state) => isFeatureEnabled(key, state));
}
