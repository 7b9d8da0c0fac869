export const auth = {
  tagline: 'Every chat and call, one team inbox.',
  email: 'Work email',
  password: 'Password',
  passwordRequired: 'Enter your password',
  passwordRule: 'Use at least 8 characters',
  passwordTooLong: 'Use at most 256 characters',
  newPassword: 'New password',
  confirmIdentity: 'Enter your password to confirm it’s you',
  continue: 'Continue',
  signIn: 'Sign in',
  signInFailed: 'Couldn’t sign in',
  signOut: 'Sign out',
  noAccount: 'No account yet?',
  noAccountHint: 'Ask your employer for access.',
  expired: {
    title: 'You’ve been signed out',
    message: 'Sign in again to carry on where you left off.',
  },
  noAccess: {
    title: 'Ask your employer for access',
    message:
      '{{email}} isn’t part of a team yet. Once your employer adds you, the inbox opens here.',
    checkAgain: 'Check again',
    unchanged: 'You haven’t been added to a team yet',
  },
};
