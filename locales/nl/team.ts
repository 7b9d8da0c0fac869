import type { team as english } from '../en/team';

export const team: typeof english = {
  title: 'Team',
  loadFailed: 'Je team kon niet worden geladen',
  member: 'Teamlid',
  members: { admin: 'Beheerders', agent: 'Medewerkers' },
  deactivated: 'Gedeactiveerd',
  invite: 'Uitnodigen',
  role: 'Rol',
  roleHints: {
    agent: 'Behandelt gesprekken, oproepen en offertes',
    admin: 'Beheert ook nummers, instellingen en het team',
  },
  access: 'Toegang',
  reactivate: 'Opnieuw activeren',
  resetMfa: 'Tweestapsverificatie resetten',
  promotion: {
    title: '{{name}} beheerder maken?',
    message: 'Beheerders kunnen alles instellen en moeten tweestapsverificatie gebruiken.',
    action: 'Rol wijzigen',
  },
  demotion: {
    title: '{{name}} medewerker maken?',
    message:
      'Medewerkers kunnen de instellingen en het team niet beheren. Verstuurde uitnodigingen worden ingetrokken.',
    action: 'Rol wijzigen',
  },
  deactivation: {
    title: '{{name}} deactiveren?',
    message:
      'Je collega wordt overal uitgelogd, diensten vervallen en open gesprekken gaan terug naar Nieuw. De naam blijft bij eerdere berichten staan.',
    action: 'Deactiveren',
  },
  mfaReset: {
    title: 'Resetten voor {{name}}?',
    message:
      'Je collega wordt overal uitgelogd. De authenticator en herstelcodes werken dan niet meer.',
    action: 'Resetten',
  },
  invitations: {
    title: 'Uitgenodigd',
    loadFailed: 'De uitnodigingen konden niet worden geladen',
    new: 'Collega uitnodigen',
    send: 'Uitnodiging versturen',
    mailed: {
      title: 'Uitnodiging verstuurd',
      message: '{{email}} krijgt een link die één keer werkt en 7 dagen geldig is.',
    },
    notMailed: {
      title: 'Uitnodiging staat klaar',
      message:
        'Deze server kan geen e-mail versturen, dus deel de link zelf met {{email}}. Hij werkt één keer en is 7 dagen geldig.',
    },
    share: 'Link delen',
    shareText: 'Doe mee met ons team op Crewline: {{url}}',
    validUntil: 'geldig tot {{date}}',
    expired: 'verlopen',
    renew: 'Opnieuw uitnodigen',
    renewHint: 'De vorige link werkt dan niet meer',
    renewed: 'Uitnodiging vernieuwd',
    revocation: {
      title: 'Deze uitnodiging intrekken?',
      message: 'De link werkt dan meteen niet meer.',
      confirmLabel: 'Intrekken',
    },
  },
};
