import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Meldingen',
  offHint: 'Zet ze aan om geen bericht of vermelding te missen',
  channel: 'Berichten en vermeldingen',
};
