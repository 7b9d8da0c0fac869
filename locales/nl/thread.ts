import type { thread as english } from '../en/thread';

export const thread: typeof english = {
  modes: { message: 'Bericht', note: 'Notitie' },
  captionPlaceholder: 'Bijschrift',
  note: {
    title: 'Interne notitie',
    hint: 'Alleen je team ziet dit',
    placeholder: 'Notitie, @ voor een collega',
    add: 'Notitie toevoegen',
    mention: 'Collega vermelden',
  },
  assistant: 'AI-assistent',
  follow: 'Volgen',
  following: 'Gevolgd',
  markUnread: 'Markeren als ongelezen',
  mentioned: 'Je bent vermeld',
  unassigned: 'Toewijzing verwijderd',
  activity: {
    assigned: '{{actor}} wees dit toe aan {{assignee}}',
    selfAssigned: '{{actor}} pakte dit op',
    unassigned: '{{actor}} verwijderde de toewijzing',
    closed: '{{actor}} sloot dit gesprek',
    reopened: '{{actor}} heropende dit gesprek',
    unknownUser: 'Een collega',
  },
  location: 'Locatie',
  openMaps: 'Opent je kaarten-app',
  contactCard: 'Contactkaart',
  quotedAuthors: { in: 'Klant', out: 'Je team' },
  reaction: 'De klant reageerde met {{emoji}}',
  linkFailed: 'Geen app op deze telefoon kan dit openen.',
  phone: {
    message: 'Bel je met je telefoon-app, dan is je eigen nummer te zien en niet het zakelijke.',
    dial: 'Telefoon-app',
  },
};
