import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Privacy',
  export: 'Gegevens exporteren',
  exportHint: 'Alles wat over dit contact is bewaard, als ZIP-bestand',
  exporting: 'Het bestand wordt gemaakt…',
  erase: 'Contact wissen',
  question: '{{name}} wissen?',
  warning:
    'Berichten, notities, bestanden en offertes worden voor het hele team verwijderd, op elk nummer. Dit kun je niet ongedaan maken.',
  confirm: 'Wissen',
  erased: 'Contact gewist',
};
