import { SIMULATOR_URL } from './environment';
import { JsonClient } from './json-client';

export type WhatsAppAccount = { id: string; name: string; accessToken: string };
export type WhatsAppNumber = { id: string; accountId: string; name: string; e164: string };
export type WhatsAppTemplate = { id: string; accountId: string; name: string; status: string };
export type Mail = { subject: string; text: string };
export type DeliveryStatus = 'sent' | 'delivered' | 'read';

type SendFault =
  | { kind: 'error_response' | 'failed_status'; code: number }
  | { kind: 'lost_response' | 'lost_request' };
type TemplateFields = { name: string; components: object[]; language?: string; category?: string };

export const controlClient = new JsonClient(`${SIMULATOR_URL}/control`);

/** The simulator in Meta's role and as the mail server. `Customer` has the customer's role. */
export const simulator = {
  addAccount: (fields: { name: string; isSubscribed?: boolean }) =>
    controlClient.post<WhatsAppAccount>('/accounts', fields),

  addNumber: (
    account: WhatsAppAccount,
    fields: { name?: string; isRegistered?: boolean; pin?: string } = {},
  ) => controlClient.post<WhatsAppNumber>(`/accounts/${account.id}/numbers`, fields),

  revokeToken: (account: WhatsAppAccount) =>
    controlClient.put(`/accounts/${account.id}/token`, { isRevoked: true }),

  failNextSend: (number: WhatsAppNumber, fault: SendFault) =>
    controlClient.post(`/numbers/${number.id}/send-faults`, fault),

  holdStatuses: (number: WhatsAppNumber) =>
    controlClient.put(`/numbers/${number.id}/webhooks`, { isHeld: true }),

  flushStatuses: (number: WhatsAppNumber, status: DeliveryStatus | 'failed') =>
    controlClient.post(`/numbers/${number.id}/webhooks/flush?status=${status}`),

  addApprovedTemplate: (account: WhatsAppAccount, fields: TemplateFields) =>
    controlClient.post<WhatsAppTemplate>(`/accounts/${account.id}/templates`, fields),

  async listTemplates(account: WhatsAppAccount) {
    const templates = await controlClient.get<WhatsAppTemplate[]>('/templates');
    return templates.filter((template) => template.accountId === account.id);
  },

  setTemplateStatus: (template: WhatsAppTemplate, status: string, reason?: string) =>
    controlClient.put(`/templates/${template.id}/status`, { status, reason }),

  listMail: (recipient: string) =>
    controlClient.get<Mail[]>(`/mail?${new URLSearchParams({ recipient })}`),
};
