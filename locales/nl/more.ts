import type { more as english } from '../en/more';

export const more: typeof english = {
  title: 'Meer',
  work: 'Werk',
  admin: 'Beheer',
  account: 'Account',
  askAdmin: 'Vraag een beheerder in je team als er iets moet veranderen.',
  appearance: { title: 'Weergave', system: 'Zoals telefoon', light: 'Licht', dark: 'Donker' },
  signOut: {
    title: 'Uitloggen?',
    message:
      'Deze telefoon ontvangt dan geen berichten en oproepen meer. Concepten en niet-verzonden berichten worden verwijderd.',
  },
};
