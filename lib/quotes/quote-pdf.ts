import { sendQuote, type QuoteDocumentResponse, type TemplateSelection } from '@/lib/api/generated';
import type { ExportableFile } from '@/lib/device/file-storage';
import { getServices } from '@/lib/device/services';
import { getAttachmentUri } from '@/lib/files/downloads';
import { uploadFile } from '@/lib/files/uploads';

/** Return the file that the customer received, or print the document if it is a draft. */
export async function getQuotePdf({
  quote,
  html,
  filename,
}: QuoteDocumentResponse): Promise<ExportableFile> {
  const uri = quote.attachmentId
    ? await getAttachmentUri({ id: quote.attachmentId, filename })
    : await getServices().documentRenderer.printToPdf(html, filename);
  return { uri, name: filename, contentType: 'application/pdf' };
}

export async function sendQuotePdf(
  document: QuoteDocumentResponse,
  template?: TemplateSelection,
): Promise<void> {
  const attachment = await uploadFile(await getQuotePdf(document));
  await sendQuote({
    path: { quote_id: document.quote.id },
    body: { revision: document.revision, attachmentId: attachment.id, template },
  });
}
