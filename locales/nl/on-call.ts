import type { onCall as english } from '../en/on-call';

export const onCall: typeof english = {
  title: 'Storingsdienst',
  loadFailed: 'Het rooster kon niet worden geladen',
  now: 'Heeft nu dienst',
  upcoming: 'Binnenkort',
  nobody: 'Niemand',
  emptyTitle: 'Geen diensten gepland',
  explanation:
    'Buiten openingstijden krijgt alleen wie dienst heeft een melding van niet-toegewezen berichten. Heeft niemand dienst, dan krijgt iedereen die.',
  add: 'Dienst toevoegen',
  edit: 'Dienst bewerken',
  colleague: 'Collega',
  startDate: 'Begindatum',
  startTime: 'Begintijd',
  endDate: 'Einddatum',
  endTime: 'Eindtijd',
  endBeforeStart: 'Laat de dienst na het begin eindigen',
  endInPast: 'Dit tijdstip is al voorbij',
  deleteQuestion: 'Deze dienst verwijderen?',
};
