import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  welcome: 'Welkom, {{name}}',
  introduction: 'Maak {{name}} klaar voor de eerste klant.',
  progress: '{{doneCount}} van {{stepCount}}',
  start: 'Start',
  doneStep: '{{title}}, klaar',
  hide: 'Deze checklist verbergen',
  number: { title: 'Koppel een nummer', hint: 'Voor je WhatsApp-berichten' },
  hours: { title: 'Stel openingstijden in', hint: 'Voor oproepen, de AI en meldingen' },
  company: { title: 'Vul bedrijfsgegevens in', hint: 'Nodig om offertes te sturen' },
  knowledge: { title: 'Geef de AI-assistent kennis', hint: 'Voeg je website of documenten toe' },
  team: { title: 'Nodig je team uit', hint: 'Deel de inbox en de oproepen' },
};
