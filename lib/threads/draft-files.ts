import { create } from 'zustand';

import type { LocalFile } from '@/lib/device/file-storage';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

const NO_FILES: LocalFile[] = [];

/** Not persisted, because the system can purge a picked file until it is queued. */
const useDraftFileStore = create<Record<string, LocalFile[]>>(() => ({}));

export function useDraftFiles(draftKey: string): LocalFile[] {
  return useDraftFileStore((filesByKey) => filesByKey[draftKey] ?? NO_FILES);
}

export function getDraftFiles(draftKey: string): LocalFile[] {
  return useDraftFileStore.getState()[draftKey] ?? NO_FILES;
}

export function addDraftFiles(draftKey: string, files: LocalFile[]): void {
  useDraftFileStore.setState({ [draftKey]: [...getDraftFiles(draftKey), ...files] });
}

export function removeDraftFile(draftKey: string, file: LocalFile): void {
  useDraftFileStore.setState({
    [draftKey]: getDraftFiles(draftKey).filter((entry) => entry !== file),
  });
}

export function clearDraftFiles(draftKey: string): void {
  useDraftFileStore.setState({ [draftKey]: NO_FILES });
}

subscribeToSessionEnd((reason) => {
  if (reason !== 'expired') useDraftFileStore.setState({}, true);
});
