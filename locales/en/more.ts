export const more = {
  title: 'More',
  work: 'Work',
  admin: 'Admin',
  account: 'Account',
  askAdmin: 'Ask an admin in your team if something needs changing.',
  appearance: { title: 'Appearance', system: 'Same as phone', light: 'Light', dark: 'Dark' },
  signOut: {
    title: 'Sign out?',
    message:
      'This phone stops receiving messages and calls. Drafts and unsent messages are removed.',
  },
};
