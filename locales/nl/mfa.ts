import type { mfa as english } from '../en/mfa';

export const mfa: typeof english = {
  title: 'Tweestapsverificatie',
  loadFailed: 'Je instellingen konden niet worden geladen',
  explanation:
    'Een code uit een authenticator-app houdt anderen buiten, ook als ze je wachtwoord kennen.',
  isOn: 'Tweestapsverificatie staat aan',
  isOff: 'Tweestapsverificatie staat uit',
  turnOn: 'Aanzetten',
  turnOff: 'Uitzetten',
  replace: 'Authenticator vervangen',
  replaceHint: 'Je krijgt ook nieuwe herstelcodes',
  code: 'Code van 6 cijfers',
  recoveryCode: 'Herstelcode',
  recoveryCodes: 'Herstelcodes',
  remainingCodes: 'Nog {{count}}',
  verify: 'Bevestigen en doorgaan',
  challenge: {
    restart: 'Opnieuw inloggen',
    totp: {
      title: 'Vul je code in',
      message: 'Open je authenticator-app en vul de code voor Crewline in.',
      switch: 'Een herstelcode gebruiken',
    },
    recovery: {
      title: 'Vul een herstelcode in',
      message:
        'Elke code werkt één keer. Ben je ze kwijt? Vraag een beheerder je tweestapsverificatie te resetten.',
      switch: 'Mijn authenticator-app gebruiken',
    },
  },
  setup: {
    title: 'Beveilig je account',
    required: 'Beheerders hebben tweestapsverificatie nodig. Stel die één keer in om door te gaan.',
    loadFailed: 'Het instellen kon niet starten',
    scan: 'Scan met je authenticator-app',
    qrCode: 'QR-code voor je authenticator-app',
    copyKey: 'Sleutel kopiëren',
    openAuthenticator: 'Authenticator-app openen',
    noAuthenticator: 'Geen authenticator-app gevonden. Installeer er een of kopieer de sleutel.',
    enterCode: 'Vul de code van 6 cijfers in',
  },
  recovery: {
    title: 'Bewaar je herstelcodes',
    message:
      'Telefoon kwijt? Met elke code kun je één keer inloggen. Bewaar ze op een veilige plek.',
    copy: 'Codes kopiëren',
    warning: 'Je ziet deze codes hierna niet meer',
    done: 'Ik heb ze bewaard',
  },
};
