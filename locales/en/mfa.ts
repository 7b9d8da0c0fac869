export const mfa = {
  title: 'Two-factor authentication',
  loadFailed: 'Couldn’t load your settings',
  explanation:
    'A code from an authenticator app keeps others out, even if they know your password.',
  isOn: 'Two-factor authentication is on',
  isOff: 'Two-factor authentication is off',
  turnOn: 'Turn on',
  turnOff: 'Turn off',
  replace: 'Replace authenticator',
  replaceHint: 'Also gives you new recovery codes',
  code: '6-digit code',
  recoveryCode: 'Recovery code',
  recoveryCodes: 'Recovery codes',
  remainingCodes: '{{count}} left',
  verify: 'Verify and continue',
  challenge: {
    restart: 'Sign in again',
    totp: {
      title: 'Enter your code',
      message: 'Open your authenticator app and enter the code for Crewline.',
      switch: 'Use a recovery code',
    },
    recovery: {
      title: 'Enter a recovery code',
      message:
        'Each code works once. If you’ve lost them, ask an admin to reset your two-factor authentication.',
      switch: 'Use my authenticator app',
    },
  },
  setup: {
    title: 'Secure your account',
    required: 'Admins need two-factor authentication. Set it up once to continue.',
    loadFailed: 'Couldn’t start the set-up',
    scan: 'Scan with your authenticator app',
    qrCode: 'QR code for your authenticator app',
    copyKey: 'Copy the set-up key',
    openAuthenticator: 'Open authenticator on this phone',
    noAuthenticator: 'No authenticator app found. Install one, or copy the key.',
    enterCode: 'Enter the 6-digit code',
  },
  recovery: {
    title: 'Save your recovery codes',
    message: 'If you lose your phone, each code signs you in once. Keep them somewhere safe.',
    copy: 'Copy codes',
    warning: 'You won’t see these codes again',
    done: 'I’ve saved them',
  },
};
