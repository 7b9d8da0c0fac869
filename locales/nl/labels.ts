import type { labels as english } from '../en/labels';

export const labels: typeof english = {
  title: 'Labels',
  chip: 'Label',
  create: 'Nieuw label',
  edit: 'Label bewerken',
  manage: 'Labels beheren',
  name: 'Naam',
  namePlaceholder: 'Bijvoorbeeld: Spoed',
  nameTooLong: 'Gebruik maximaal {{maxLength}} tekens',
  colour: 'Kleur',
  colours: {
    blue: 'Blauw',
    green: 'Groen',
    orange: 'Oranje',
    red: 'Rood',
    teal: 'Turquoise',
    grey: 'Grijs',
  },
  loadFailed: 'Kan de labels niet laden',
  saveFailed: 'Kan dit label niet opslaan',
  empty: {
    title: 'Nog geen labels',
    message:
      'Met labels groepeer je gesprekken, om de inbox te filteren of een groep te berichten.',
  },
  delete: {
    action: 'Label verwijderen',
    title: '‘{{name}}’ verwijderen?',
    message: 'Het verdwijnt uit elk gesprek, voor het hele team. De gesprekken blijven bestaan.',
    done: 'Label verwijderd',
  },
};
