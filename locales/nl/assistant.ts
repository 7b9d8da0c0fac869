import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  source: 'Bron:',
  sourceFailed: 'De bron kon niet worden geopend',
  openSource: 'Openen',
  draftQuote: 'Opstellen met AI',
  draftQuoteHint: 'Op basis van dit gesprek en jullie prijzen',
  drafting: 'Bezig met opstellen…',
  notConfigured: 'De AI staat niet aan',
  preview: {
    title: 'Probeer een vraag',
    detail: 'Alleen jij ziet dit',
    placeholder: 'Vraag het zoals een klant',
    ask: 'Vragen',
    failed: 'De vraag kon niet worden gesteld',
  },
  actions: {
    answer: 'De AI zou dit antwoord sturen.',
    offer_callback: 'De AI zou deze terugbeltijden aanbieden.',
    book_callback: 'De AI zou deze terugbelafspraak plannen.',
    draft_quote: 'De AI zou ook een offerte opstellen die jij controleert.',
    request_person: 'De AI zou niets sturen en het team melden dat er een collega nodig is.',
    emergency: 'De AI zou niets sturen en het team waarschuwen voor een noodgeval.',
    ignore: 'De AI zou een antwoord niet nodig vinden.',
    unsure: 'De AI zou niets sturen en een notitie voor het team achterlaten.',
  },
  reasons: {
    no_answer: 'Jullie bronnen geven hier geen antwoord op.',
    no_source: 'Het antwoord kwam uit geen van jullie bronnen.',
    unsupported_amount: 'Het antwoord bevatte een bedrag dat niet in de bronnen staat.',
    invalid_output: 'Het AI-model gaf een onbruikbaar antwoord.',
    model_unavailable: 'Het AI-model was niet bereikbaar.',
    quotes_disabled: 'Dit is een offerteaanvraag en AI-offertes staan uit.',
    no_free_slot: 'Er is geen tijd vrij om terug te bellen.',
    reply_limit_reached: 'De limiet voor dit uur is bereikt.',
  },
};
