import type { contacts as english } from '../en/contacts';

export const contacts: typeof english = {
  title: 'Contactgegevens',
  name: 'Naam',
  nameHint: 'Een naam die jij invult, vervangt de profielnaam uit WhatsApp.',
  address: 'Adres',
  addressPlaceholder: 'Straat, postcode en plaats',
  language: 'Taal',
  tooLong: 'Gebruik maximaal {{maxLength}} tekens',
  optedOut: 'Afgemeld',
  optedOutHint: 'Mailings slaan dit contact over',
  noPhoneNumber: 'Geen telefoonnummer',
  copyPhoneNumber: 'Telefoonnummer {{phoneNumber}} kopiëren',
  saveFailed: 'Kan dit contact niet opslaan',
  otherConversations: {
    title: 'Op je andere nummers',
    none: 'Geen gesprekken op je andere nummers',
    loadFailed: 'Kan de andere gesprekken niet laden',
  },
  newConversation: {
    title: 'Nieuw gesprek',
    from: 'Van',
    placeholder: 'Naam of telefoonnummer',
    useNumber: 'Begin een gesprek met dit nummer',
    recent: 'Recente contacten',
    results: 'Contacten',
    loadFailed: 'Kan je contacten niet doorzoeken',
    prompt: 'Wie wil je bereiken?',
    hint: 'Typ een naam of een volledig telefoonnummer. Begin voor een ander land met +.',
  },
};
