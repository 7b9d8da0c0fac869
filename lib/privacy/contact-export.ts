import { randomUUID } from 'expo-crypto';

import { getServices } from '@/lib/device/services';
import { downloadApiFile } from '@/lib/files/downloads';

export async function shareContactExport(contactId: string): Promise<void> {
  const name = `contact-${contactId}.zip`;
  const uri = await downloadApiFile(`/contacts/${contactId}/export`, {
    cacheKey: randomUUID(),
    name,
  });
  await getServices().fileStorage.shareFile({ uri, name, contentType: 'application/zip' });
}
