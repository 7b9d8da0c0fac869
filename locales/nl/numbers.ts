import type { numbers as english } from '../en/numbers';

export const numbers: typeof english = {
  title: 'Nummers',
  settings: 'Nummerinstellingen',
  loadFailed: 'Je nummers konden niet worden geladen',
  askAdmin:
    'Vraag een beheerder het WhatsApp-nummer van je bedrijf te koppelen. Berichten van klanten komen dan in de inbox.',
  emptyTitle: 'Nog geen nummers',
  emptyMessage:
    'Koppel een WhatsApp Business-nummer en de berichten komen in de inbox van je team.',
  statuses: { pending: 'Wacht', active: 'Actief', error: 'Fout', unlinked: 'Ontkoppeld' },
  details: 'Gegevens',
  name: 'Naam (optioneel)',
  namePlaceholder: 'Service',
  country: 'Land',
  language: 'Taal',
  noCompany: 'Geen',
  ai: {
    title: 'AI-assistent antwoordt',
    footnote: 'De AI blijft 30 minuten stil nadat een collega heeft geschreven.',
    never: { title: 'Nooit', hint: 'Alleen je team antwoordt' },
    outsideHours: {
      title: 'Buiten openingstijden',
      hint: 'Als je gesloten bent, ook op vrije dagen',
    },
    always: { title: 'Altijd', hint: 'Antwoordt als eerste, dag en nacht' },
  },
  link: {
    title: 'Nummer koppelen',
    introduction:
      'Je hebt twee dingen nodig uit Meta Business Suite, op business.facebook.com. Op een computer vind je ze het snelst.',
    accountStep: 'Zoek je account-ID op',
    accountHelp:
      'Open Instellingen › Accounts › WhatsApp-accounts en kies je account. De ID staat onder de naam.',
    accountId: 'ID van het WhatsApp Business-account',
    invalidAccountId: 'Vul de ID in, met alleen cijfers',
    tokenStep: 'Maak een toegangstoken',
    lookUp: 'Mijn nummers zoeken',
    numberStep: 'Kies het nummer',
    noNumbers: 'Geen nummer om te koppelen',
    noNumbersHint: 'Voeg er eerst een aan dit account toe in WhatsApp Manager.',
    alreadyLinked: 'Al gekoppeld',
    pinStep: 'Registreer het bij WhatsApp',
    changeAccount: 'Een ander account gebruiken',
    submit: 'Dit nummer koppelen',
  },
  accessToken: {
    label: 'Toegangstoken',
    action: 'Nieuw token invullen',
    help: 'Open in Meta Business Suite Instellingen › Gebruikers › Systeemgebruikers. Wijs je WhatsApp-account toe en genereer een token dat nooit verloopt, met whatsapp_business_messaging en whatsapp_business_management.',
    invalid: 'Plak het hele token',
  },
  pin: {
    label: 'Pincode van 6 cijfers',
    action: 'Pincode invullen',
    help: 'Vul de pincode voor tweestapsverificatie van het nummer in. Is er nog geen, kies er dan een en bewaar die goed.',
    invalid: 'Vul 6 cijfers in',
  },
  connection: 'WhatsApp-koppeling',
  connect: 'Verbinden',
  replaceToken: 'Toegangstoken vervangen',
  unlink: 'Nummer ontkoppelen',
  unlinking: {
    title: 'Dit nummer ontkoppelen?',
    message:
      'Het verstuurt en ontvangt dan niets meer in Crewline. De gesprekken blijven en je kunt het opnieuw koppelen.',
    confirmLabel: 'Ontkoppelen',
  },
  problem: 'Dit nummer kan geen berichten versturen',
  errors: {
    access_token_invalid: 'Het toegangstoken is verlopen of ingetrokken.',
    permission_missing: 'Het toegangstoken mist een WhatsApp-machtiging.',
    account_restricted: 'Meta heeft het account beperkt. In WhatsApp Manager zie je waarom.',
    payment_required: 'De betaalmethode in WhatsApp Manager is niet in orde.',
    not_registered: 'Het moet nog bij WhatsApp worden geregistreerd, met een pincode.',
    not_verified: 'Verifieer het nummer eerst in WhatsApp Manager.',
    pin_incorrect: 'De pincode klopte niet. Je kunt die resetten in WhatsApp Manager.',
    registration_locked: 'Er waren te veel pogingen. WhatsApp blokkeert nieuwe tot 72 uur lang.',
    activation_refused:
      'WhatsApp heeft de koppeling geweigerd. Controleer het nummer in WhatsApp Manager.',
    incomplete: 'WhatsApp heeft de koppeling nog niet bevestigd.',
    unlinked: 'Het is ontkoppeld. Vul een toegangstoken in om het opnieuw te koppelen.',
  },
};
