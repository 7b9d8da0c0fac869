export const account = {
  security: 'Sign-in and security',
  image: { choose: 'Choose from your photos', take: 'Take a photo' },
  profile: {
    title: 'Profile',
    name: 'Your name',
    addPhoto: 'Add photo',
    changePhoto: 'Change photo',
    messages: 'Messages',
    language: 'Language',
    languageHint:
      'The language in which you read and write messages. The app itself follows your phone.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    consequence: 'Your other devices will be signed out',
    changed: 'Password changed',
  },
  devices: {
    title: 'Signed-in devices',
    loadFailed: 'Couldn’t load your devices',
    heading: 'Where you’re signed in',
    footnote: 'Don’t recognise a device? Sign it out and change your password.',
    unknown: 'Unknown device',
    current: 'This phone',
    since: 'Since {{date}}',
    lastActive: 'Active {{time}}',
    signOut: 'Sign out {{name}}',
    signOutQuestion: 'Sign out {{name}}?',
    signOutMessage: 'It stops receiving messages and calls straight away.',
  },
  passkeys: {
    title: 'Passkeys',
    loadFailed: 'Couldn’t load your passkeys',
    emptyTitle: 'No passkeys yet',
    explanation:
      'With a passkey you sign in with your face or fingerprint instead of your password.',
    add: 'Add a passkey',
    added: 'Passkey added',
    defaultName: 'Passkey',
    addedOn: 'Added {{date}}',
    lastUsed: 'used {{time}}',
    unsupported: 'This phone doesn’t support passkeys',
    unavailable: 'No passkey was used. You can sign in with your password.',
    creationFailed:
      'Couldn’t create a passkey. This phone may already have one, or need a screen lock.',
    deletion: {
      title: 'Delete this passkey?',
      message: 'You can still sign in with your password.',
    },
  },
};
