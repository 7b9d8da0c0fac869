import type { search as english } from '../en/search';

export const search: typeof english = {
  placeholder: 'Zoek in gesprekken',
  contacts: 'Contacten',
  messages: 'Berichten en notities',
  moreResults: 'Meer resultaten',
  loadFailed: 'Zoeken lukt niet',
  prompt: {
    title: 'Doorzoek alle gesprekken',
    message: 'Vind een naam, een telefoonnummer of woorden uit een bericht, notitie of voicemail.',
  },
  noResultsHint: 'Controleer de spelling of probeer minder woorden.',
};
