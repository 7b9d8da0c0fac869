import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToSessionEnd } from '@/lib/session/session-store';

const MAX_DRAFT_COUNT = 100;

export type ComposerMode = 'message' | 'note';

type Draft = { draftKey: string; text: string };

/** `drafts` holds the most recently edited one first. */
type DraftState = { drafts: Draft[] };

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [] }), {
    name: 'crewline.drafts',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Each mode has its own draft, so that changing the mode never turns a note into a message. */
export function getDraftKey(conversationId: string, mode: ComposerMode): string {
  return mode === 'note' ? `${conversationId}/note` : conversationId;
}

export function getInitialComposerMode(conversationId: string): ComposerMode {
  const hasDraft = (mode: ComposerMode) => getDraftText(getDraftKey(conversationId, mode)) !== '';
  return hasDraft('note') && !hasDraft('message') ? 'note' : 'message';
}

function selectDraftText({ drafts }: DraftState, draftKey: string): string {
  return drafts.find((draft) => draft.draftKey === draftKey)?.text ?? '';
}

export function getDraftText(draftKey: string): string {
  return selectDraftText(useDraftStore.getState(), draftKey);
}

export function useDraftText(draftKey: string): string {
  return useDraftStore((state) => selectDraftText(state, draftKey));
}

export function setDraftText(draftKey: string, text: string): void {
  const drafts = useDraftStore.getState().drafts.filter((draft) => draft.draftKey !== draftKey);
  if (text) drafts.unshift({ draftKey, text });
  useDraftStore.setState({ drafts: drafts.slice(0, MAX_DRAFT_COUNT) });
}

subscribeToSessionEnd((reason) => {
  if (reason !== 'expired') useDraftStore.setState({ drafts: [] });
});
