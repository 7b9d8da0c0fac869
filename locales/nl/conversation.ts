import type { conversation as english } from '../en/conversation';

export const conversation: typeof english = {
  title: 'Gesprek',
  loadFailed: 'Kan dit gesprek niet laden',
  olderMessages: 'Eerdere berichten',
  jumpToLatest: 'Naar nieuwste',
  empty: { title: 'Nog geen berichten', message: 'Berichten van en aan deze klant staan hier.' },
  assign: 'Toewijzen',
  assignTitle: 'Gesprek toewijzen',
  assignToMe: 'Aan mij toewijzen',
  assignedTo: 'Toegewezen aan {{name}}',
  unassigned: 'Niemand',
  close: 'Sluiten',
  closeLabel: 'Gesprek sluiten',
  closed: 'Gesprek gesloten',
  reopen: 'Heropenen',
  reopenLabel: 'Gesprek heropenen',
  statuses: {
    queued: 'In wachtrij',
    sent: 'Verzonden',
    delivered: 'Afgeleverd',
    read: 'Gelezen',
    failed: 'Mislukt',
  },
  failures: {
    service_window_closed: 'Niet afgeleverd: het 24-uursvenster was gesloten.',
    delivery_unconfirmed:
      'WhatsApp heeft dit bericht niet bevestigd. Misschien heeft de klant het al en komt het bij een nieuwe poging dubbel aan.',
    recipient_unreachable: 'Niet afgeleverd: deze klant is niet bereikbaar via WhatsApp.',
    recipient_opted_out: 'Niet afgeleverd: deze klant heeft zich afgemeld voor deze berichten.',
    number_unavailable:
      'Niet afgeleverd: er is een probleem met je zakelijke nummer. Vraag een beheerder ernaar te kijken.',
    rate_limited:
      'Niet afgeleverd: WhatsApp beperkt nu het aantal berichten. Probeer het later opnieuw.',
    provider_unavailable: 'Niet afgeleverd: WhatsApp was niet beschikbaar.',
    template_unavailable: 'Niet afgeleverd: het sjabloon is gepauzeerd, gewijzigd of verwijderd.',
    sending_limit_reached: 'Niet afgeleverd: WhatsApp beperkt hoeveel dit nummer mag versturen.',
    provider_rejected: 'Niet afgeleverd: WhatsApp heeft dit bericht geweigerd.',
  },
  discard: {
    title: 'Dit bericht weggooien?',
    message: 'Het is niet verzonden en de tekst gaat verloren.',
    confirm: 'Bericht weggooien',
  },
  unsupported: {
    title: 'Niet-ondersteund bericht',
    message: 'Dit kan hier niet worden getoond. Vraag de klant het op een andere manier te sturen.',
  },
  composer: {
    label: 'Bericht',
    placeholder: 'Schrijf een bericht',
    send: 'Verzenden',
    counter: '{{length, number}} / {{maxLength, number}}',
    tooLong: 'Te lang om te verzenden: {{length, number}} / {{maxLength, number}}',
  },
  unlinked: {
    title: '{{name}} is niet gekoppeld aan WhatsApp',
    admin: 'Koppel het om te antwoorden. Notities werken wel.',
    agent: 'Vraag een beheerder het te koppelen. Notities werken wel.',
    action: 'Koppelen',
  },
  window: {
    closed: '24-uursvenster gesloten',
    hoursLeft_one: 'Nog {{count}} uur om te antwoorden',
    hoursLeft_other: 'Nog {{count}} uur om te antwoorden',
    minutesLeft_one: 'Nog {{count}} minuut om te antwoorden',
    minutesLeft_other: 'Nog {{count}} minuten om te antwoorden',
    templatesOnly: 'Je kunt alleen sjablonen sturen tot {{name}} je een bericht stuurt.',
    savedDraft: 'Je concept is bewaard: {{text}}',
  },
};
