export const more = {
  title: 'More',
  account: 'Account',
  appearance: { title: 'Appearance', system: 'Same as phone', light: 'Light', dark: 'Dark' },
  signOut: {
    title: 'Sign out?',
    message:
      'This phone stops receiving messages and calls. Drafts and unsent messages are removed.',
  },
};
