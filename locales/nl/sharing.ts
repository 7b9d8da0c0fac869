import type { sharing as english } from '../en/sharing';

export const sharing: typeof english = {
  title: 'Locatie delen',
  loadFailed: 'Je instellingen voor delen konden niet worden geladen',
  modeHeading: 'Mijn locatie delen',
  modes: {
    off: 'Uit',
    openingHours: 'Tijdens openingstijden',
    onCall: 'Tijdens storingsdienst',
    always: 'Altijd als ik ben ingelogd',
  },
  hints: {
    off: 'Je staat niet op de kaart',
    always: 'Ook ’s avonds en in het weekend',
    noHours: 'Er zijn geen openingstijden, dus er wordt niets gedeeld',
  },
  window: {
    active: 'Nu, tot {{time}}',
    continuous: 'De komende maand dag en nacht',
    none: 'De komende maand niets gepland',
  },
  status: {
    active: 'Je deelt je locatie',
    paused: 'Je deelt op dit moment niet',
    off: 'Je locatie wordt niet gedeeld',
    blocked: 'Toestemming nodig',
  },
  indicator: 'Locatie gedeeld',
  activeTag: 'Actief',
  until: 'Tot {{time}}',
  untilSignOut: 'Tot je stopt of uitlogt',
  resumes: 'Volgende start: {{time}}',
  offPending: 'Je laatste positie wordt verwijderd zodra je online bent',
  stop: 'Stop',
  change: 'Wijzig',
  otherDevice: { title: 'Je positie komt van een andere telefoon', action: 'Gebruik deze' },
  positionError: {
    title: 'Deze telefoon vindt geen positie',
    message: 'Controleer of locatie aanstaat in de instellingen van je telefoon.',
  },
  permission: {
    title: 'Toegang tot locatie',
    hint: 'Sta locatie toe in je instellingen',
    granted: 'Toegestaan',
    denied: 'Geweigerd',
    undetermined: 'Niet gevraagd',
  },
  visibility: {
    title: 'Wat collega’s zien',
    latest: 'Je laatste positie en het tijdstip daarvan. Er wordt geen geschiedenis bewaard.',
    age: 'Je speld wordt grijs na 15 minuten zonder update en verdwijnt na 2 uur.',
    window: 'Buiten de tijden die jij kiest ziet niemand je positie, ook beheerders niet.',
  },
  device: {
    title: 'Deze telefoon',
    lastUpload: 'Laatste update',
    openMap: 'Teamkaart openen',
    footnote:
      'Delen start als Crewline open is en gaat door met het scherm uit. Je krijgt een melding als het zover is.',
  },
  serviceNotification: 'Collega’s zien je op de teamkaart.',
  reminder: {
    title: 'Tijd om je locatie te delen',
    body: 'Open Crewline om op de teamkaart te komen.',
  },
};
