import { create } from 'zustand';

import { getServices } from '@/lib/device/services';
import { uploadFile } from '@/lib/files/uploads';

import { updateOutboxItem, useOutboxStore, type OutboxItem } from './outbox-store';

const useProgressStore = create<Record<string, number | undefined>>(() => ({}));

/** Return the ratio from 0 to 1 while the file of `itemId` is uploading. */
export function useUploadProgress(itemId: string): number | undefined {
  return useProgressStore((progressByItemId) => progressByItemId[itemId]);
}

/** Return the attachment id of the item's file, and upload it unless an earlier attempt has. */
export async function uploadOutboxFile({ id, file, attachmentId }: OutboxItem): Promise<string> {
  if (attachmentId) return attachmentId;
  if (!file) throw new Error(`Outbox item id=${id} has no file`);
  const uri = await getServices().fileStorage.getRetainedUri(id);
  try {
    const attachment = await uploadFile({ ...file, uri }, (progress) =>
      useProgressStore.setState({ [id]: progress }),
    );
    updateOutboxItem(id, { attachmentId: attachment.id });
    return attachment.id;
  } finally {
    useProgressStore.setState({ [id]: undefined });
  }
}

useOutboxStore.subscribe(({ items }, previousState) => {
  for (const { id, file } of previousState.items) {
    const isRemoved = !items.some((item) => item.id === id);
    if (file && isRemoved) void getServices().fileStorage.deleteRetainedFile(id);
  }
});
