import type { translation as english } from '../en/translation';

export const translation: typeof english = {
  sendsIn: 'Gaat in het {{language}}',
  translated: 'Vertaald',
  showOriginal: 'Toon origineel',
  showTranslation: 'Toon vertaling',
  off: 'Vertalen staat uit',
  failed: {
    title: 'Onvertaald versturen?',
    message: 'Vertalen naar het {{target}} lukte niet. Je klant zou dit in het {{source}} krijgen.',
    retry: 'Opnieuw vertalen',
    send: 'Onvertaald sturen',
  },
};
