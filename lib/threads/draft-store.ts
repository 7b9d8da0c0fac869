import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToSessionEnd } from '@/lib/session/session-store';

const MAX_DRAFT_COUNT = 100;

type Draft = { conversationId: string; text: string };

/** `drafts` holds the most recently edited one first. */
type DraftState = { drafts: Draft[] };

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [] }), {
    name: 'crewline.drafts',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function selectDraftText({ drafts }: DraftState, conversationId: string): string {
  return drafts.find((draft) => draft.conversationId === conversationId)?.text ?? '';
}

export function getDraftText(conversationId: string): string {
  return selectDraftText(useDraftStore.getState(), conversationId);
}

export function useDraftText(conversationId: string): string {
  return useDraftStore((state) => selectDraftText(state, conversationId));
}

export function setDraftText(conversationId: string, text: string): void {
  const drafts = useDraftStore
    .getState()
    .drafts.filter((draft) => draft.conversationId !== conversationId);
  if (text) drafts.unshift({ conversationId, text });
  useDraftStore.setState({ drafts: drafts.slice(0, MAX_DRAFT_COUNT) });
}

subscribeToSessionEnd((reason) => {
  if (reason === 'signedOut') useDraftStore.setState({ drafts: [] });
});
