import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Alle chats en oproepen in één teaminbox.',
  email: 'Zakelijk e-mailadres',
  password: 'Wachtwoord',
  passwordRequired: 'Vul je wachtwoord in',
  passwordRule: 'Gebruik minstens 8 tekens',
  passwordTooLong: 'Gebruik hoogstens 256 tekens',
  newPassword: 'Nieuw wachtwoord',
  confirmIdentity: 'Bevestig met je wachtwoord dat jij het bent',
  continue: 'Doorgaan',
  signIn: 'Inloggen',
  signInFailed: 'Inloggen is niet gelukt',
  signOut: 'Uitloggen',
  noAccount: 'Nog geen account?',
  noAccountHint: 'Vraag je werkgever om toegang.',
  expired: { title: 'Je bent uitgelogd', message: 'Log opnieuw in om verder te gaan waar je was.' },
  noAccess: {
    title: 'Vraag je werkgever om toegang',
    message:
      '{{email}} hoort nog niet bij een team. Zodra je werkgever je toevoegt, opent hier de inbox.',
    checkAgain: 'Opnieuw controleren',
    unchanged: 'Je bent nog niet aan een team toegevoegd',
  },
};
