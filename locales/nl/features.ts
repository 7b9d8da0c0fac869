import type { features as english } from '../en/features';

export const features: typeof english = {
  title: 'Functies',
  loadFailed: 'De functies konden niet worden geladen',
  heading: 'Voor het hele team',
  footnote: 'Een wijziging geldt direct op ieders telefoon.',
  teamMap: { title: 'Teamkaart', description: 'Zie waar collega’s zijn en wie het dichtstbij is' },
  aiQuotes: {
    title: 'AI-offertes',
    description: 'Laat de AI offertes opstellen die je team nakijkt',
  },
};
