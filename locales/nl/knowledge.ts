import type { knowledge as english } from '../en/knowledge';

export const knowledge: typeof english = {
  title: 'Kennis',
  loadFailed: 'Jullie kennis kon niet worden geladen',
  emptyTitle: 'Leer de AI-assistent je bedrijf kennen',
  emptyMessage:
    'Voeg je website, een prijslijst of een notitie toe. De AI antwoordt alleen daaruit.',
  sources: 'Bronnen',
  readyCount: '{{ready}} van {{total}} klaar',
  add: 'Bron toevoegen',
  kinds: { website: 'Website', document: 'Document', note: 'Notitie' },
  statuses: { pending: 'Lezen', ready: 'Klaar', error: 'Fout' },
  updated: 'bijgewerkt {{date}}',
  uploading: 'Uploaden',
  documentLimits: 'Kies een pdf-, Word-, Excel-, csv- of tekstbestand van hoogstens 25 MB.',
  reindex: 'Opnieuw lezen',
  deleteQuestion: '‘{{title}}’ verwijderen?',
  deleteMessage: 'De AI gebruikt deze bron dan niet meer.',
  editor: {
    url: 'Webadres',
    urlHint: 'We lezen hoogstens 200 pagina’s en controleren ze elke week.',
    invalidUrl: 'Vul een adres in zoals jouwbedrijf.nl',
    title: 'Titel',
    content: 'Wat de AI moet weten',
    contentHint: 'Alles wat je hier schrijft, kan aan klanten worden verteld.',
  },
  errors: {
    no_text: 'Geen leesbare tekst gevonden. Scans en foto’s kunnen we niet lezen.',
    password_protected: 'Er zit een wachtwoord op. Voeg een kopie zonder toe.',
    unreadable_file: 'Het bestand is beschadigd. Sla het opnieuw op en voeg die kopie toe.',
    not_utf8: 'Sla het op als ‘CSV UTF-8’ of als Excel-bestand en voeg die kopie toe.',
    too_much_content: 'Het is te lang. De limiet is 2.000 pagina’s.',
    website_unreachable: 'De website is niet bereikbaar. Controleer het adres.',
    website_not_public: 'Dit adres staat niet op het openbare internet.',
    website_redirects_elsewhere: 'Dit adres verwijst naar een andere website. Vul dat adres in.',
    blocked_by_robots: 'De robots.txt van de website staat lezen niet toe.',
  },
};
