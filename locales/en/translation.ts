export const translation = {
  sendsIn: 'Sends in {{language}}',
  translated: 'Translated',
  showOriginal: 'Show original',
  showTranslation: 'Show translation',
  off: 'Translation isn’t set up',
  failed: {
    title: 'Send untranslated?',
    message:
      'We couldn’t translate this into {{target}}. Your customer would get it in {{source}}.',
    retry: 'Try translating again',
    send: 'Send untranslated',
  },
};
