import type { account as english } from '../en/account';

export const account: typeof english = {
  security: 'Inloggen en beveiliging',
  image: { choose: 'Kies uit je foto’s', take: 'Maak een foto' },
  profile: {
    title: 'Profiel',
    name: 'Je naam',
    addPhoto: 'Foto toevoegen',
    changePhoto: 'Foto wijzigen',
    messages: 'Berichten',
    language: 'Taal',
    languageHint: 'De taal waarin je berichten leest en schrijft. De app zelf volgt je telefoon.',
  },
  password: {
    title: 'Wachtwoord wijzigen',
    current: 'Huidig wachtwoord',
    consequence: 'Je andere apparaten worden uitgelogd',
    changed: 'Wachtwoord gewijzigd',
  },
  devices: {
    title: 'Ingelogde apparaten',
    loadFailed: 'Je apparaten konden niet worden geladen',
    heading: 'Waar je bent ingelogd',
    footnote: 'Herken je een apparaat niet? Log het uit en wijzig je wachtwoord.',
    unknown: 'Onbekend apparaat',
    current: 'Deze telefoon',
    since: 'Sinds {{date}}',
    lastActive: '{{time}} actief',
    signOut: '{{name}} uitloggen',
    signOutQuestion: '{{name}} uitloggen?',
    signOutMessage: 'Het apparaat ontvangt dan meteen geen berichten en oproepen meer.',
  },
  passkeys: {
    title: 'Passkeys',
    loadFailed: 'Je passkeys konden niet worden geladen',
    emptyTitle: 'Nog geen passkeys',
    explanation:
      'Met een passkey log je in met je gezicht of vingerafdruk in plaats van je wachtwoord.',
    add: 'Passkey toevoegen',
    added: 'Passkey toegevoegd',
    defaultName: 'Passkey',
    addedOn: 'Toegevoegd op {{date}}',
    lastUsed: '{{time}} gebruikt',
    unsupported: 'Deze telefoon ondersteunt geen passkeys',
    unavailable: 'Er is geen passkey gebruikt. Je kunt inloggen met je wachtwoord.',
    creationFailed:
      'Er is geen passkey gemaakt. Misschien heeft deze telefoon er al een, of ontbreekt een schermvergrendeling.',
    deletion: {
      title: 'Deze passkey verwijderen?',
      message: 'Je kunt nog steeds inloggen met je wachtwoord.',
    },
  },
};
