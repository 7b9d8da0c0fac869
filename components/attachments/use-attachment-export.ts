import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { AttachmentResponse } from '@/lib/api/generated';
import { showToast } from '@/lib/feedback/toasts';
import { saveAttachment, shareAttachment } from '@/lib/files/downloads';

const EXPORT_FUNCTIONS = { save: saveAttachment, share: shareAttachment };

type ExportAction = keyof typeof EXPORT_FUNCTIONS;
type AttachmentExport = {
  pendingAction?: ExportAction;
  exportFile: (action: ExportAction) => void;
};

export function useAttachmentExport(attachment: AttachmentResponse): AttachmentExport {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: ExportAction) => EXPORT_FUNCTIONS[action](attachment),
    meta: { isErrorHandled: true },
    onError: () => showToast(t('files.exportFailed'), { type: 'error' }),
  });
  return { pendingAction: isPending ? variables : undefined, exportFile: mutate };
}
