import type { company as english } from '../en/company';

export const company: typeof english = {
  title: 'Bedrijfsgegevens',
  shortTitle: 'Bedrijf',
  loadFailed: 'De bedrijfsgegevens konden niet worden geladen',
  emptyTitle: 'Nog geen bedrijfsgegevens',
  emptyMessage: 'Je naam, adres en logo komen boven aan elke offerte.',
  add: 'Bedrijfsgegevens toevoegen',
  heading: 'Op offertes',
  footnote: 'Kies onder Nummers welke gegevens bij elk nummer horen.',
  unused: 'Niet gebruikt door een nummer',
  logo: 'Logo',
  addLogo: 'Logo toevoegen',
  changeLogo: 'Logo wijzigen',
  legalName: 'Officiële naam',
  address: 'Adres',
  vatNumber: 'Btw-nummer (optioneel)',
  bankAccount: 'Rekeningnummer (optioneel)',
  deletion: {
    title: 'Deze gegevens verwijderen?',
    message: 'Nummers die ze gebruiken kunnen geen offertes sturen tot je andere gegevens kiest.',
  },
};
