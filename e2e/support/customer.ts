import { SIMULATOR_URL } from './environment';
import { controlClient, type DeliveryStatus, type WhatsAppNumber } from './simulator';

export type ChatMessage = {
  id: string;
  sender: 'customer' | 'business';
  type: string;
  content: Record<string, unknown>;
  text: string;
  mediaId: string | null;
};

/** An omitted `phone` is generated; null creates a customer without a phone number. */
type CustomerFields = { name: string; phone?: string | null; finalDeliveryStatus?: DeliveryStatus };
type MessageOptions = { replyToId?: string; sentAt?: Date };
type MediaType = 'image' | 'video' | 'audio' | 'document' | 'sticker';

export type Customer = Awaited<ReturnType<typeof createCustomer>>;

/** Create a simulated customer who writes to `number`. */
export async function createCustomer(number: Pick<WhatsAppNumber, 'id'>, fields: CustomerFields) {
  const { id, phone } = await controlClient.post<{ id: string; phone: string | null }>(
    '/customers',
    fields,
  );
  const chatPath = `/customers/${id}/chats/${number.id}`;

  function sendMessage(type: string, content: unknown, options?: MessageOptions) {
    return controlClient.post<ChatMessage>(`${chatPath}/messages`, { type, content, ...options });
  }

  function uploadFile(path: string, file: File, caption = '') {
    const form = new FormData();
    form.append('file', file);
    form.append('caption', caption);
    return controlClient.post<ChatMessage>(`${chatPath}/${path}`, form);
  }

  async function listReceivedMessages() {
    const messages = await controlClient.get<ChatMessage[]>(`/customers/${id}/messages`);
    return messages.filter((message) => message.sender === 'business');
  }

  return {
    id,
    name: fields.name,
    phone,
    pageUrl: `${SIMULATOR_URL}/?customer=${id}&number=${number.id}`,
    sendMessage,
    sendText: (body: string, options?: MessageOptions) => sendMessage('text', { body }, options),
    sendMedia: (type: MediaType, file: File, caption?: string) =>
      uploadFile(`media/${type}`, file, caption),
    sendVoiceNote: (file: File) => uploadFile('voice-notes', file),
    stopMarketing: () => controlClient.put(`${chatPath}/marketing-preference`, { isStopped: true }),
    listReceivedMessages,
    listReceivedTexts: async () => (await listReceivedMessages()).map((message) => message.text),
  };
}
