import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  network_error: 'De server is niet bereikbaar. Controleer je verbinding en probeer het opnieuw.',
  unexpected_error: 'Er ging iets mis. Probeer het zo opnieuw.',

  invalid_request: 'Iets wat je hebt ingevuld klopt niet. Controleer het en probeer het opnieuw.',
  not_found: 'Dit bestaat niet meer.',
  conflict: 'Dit is intussen gewijzigd. Vernieuw en probeer het opnieuw.',
  body_too_large: 'Dit is te groot om te versturen.',
  service_unavailable: 'De server is nu niet beschikbaar. Probeer het zo opnieuw.',
  internal_error: 'Er ging iets mis op de server. Probeer het zo opnieuw.',

  invalid_credentials: 'Dit e-mailadres en wachtwoord horen niet bij elkaar.',
  invalid_token: 'Je sessie is verlopen. Log opnieuw in.',
  too_many_attempts: 'Te veel pogingen. Wacht 15 minuten en probeer het opnieuw.',
  organisation_required: 'Vraag je werkgever om toegang.',
  admin_required: 'Alleen beheerders kunnen dit wijzigen',
  mfa_setup_required: 'Stel eerst tweestapsverificatie in.',
  mfa_mandatory: 'Beheerders kunnen tweestapsverificatie niet uitzetten.',
  sign_in_expired: 'Dat duurde te lang. Log opnieuw in.',
  invalid_code: 'Deze code klopt niet of is al gebruikt. Probeer de volgende.',
  invalid_passkey:
    'Deze passkey is niet geaccepteerd. Probeer het opnieuw of gebruik je wachtwoord.',
  invalid_link: 'Deze link is verlopen of al gebruikt.',
  incorrect_password: 'Dit is niet je huidige wachtwoord.',
  email_in_use: 'Dit e-mailadres heeft al een account.',
  invitation_for_other_account: 'Deze uitnodiging is voor een ander e-mailadres.',
  already_a_member: 'Dit account hoort al bij een team.',
  mail_not_configured: 'Deze server kan geen e-mail versturen. Vraag de serverbeheerder om hulp.',

  last_admin: 'Je team heeft minstens één beheerder nodig. Maak eerst iemand anders beheerder.',
  feature_disabled: 'Een beheerder heeft deze functie uitgezet.',
  number_already_linked: 'Dit nummer is aan een andere organisatie gekoppeld.',
  whatsapp_token_rejected:
    'Meta accepteert dit token niet. Het is onvolledig, verlopen of mist een machtiging.',
  whatsapp_account_not_found:
    'Het token heeft geen toegang tot dit account of nummer. Controleer de account-ID.',

  service_window_closed: 'Het 24-uursvenster is gesloten. Je kunt alleen een sjabloon sturen.',
  message_not_failed: 'Dit bericht is al opnieuw verzonden.',

  empty_file: 'Dit bestand is leeg.',
  unsupported_file_type: 'Dit type bestand wordt niet ondersteund.',

  invalid_phone_number: 'Dit is geen geldig telefoonnummer. Begin voor een ander land met +.',
  label_name_taken: 'Er is al een label met deze naam.',

  whatsapp_unavailable: 'WhatsApp reageert niet. Probeer het zo opnieuw.',
  template_access_denied: 'WhatsApp weigert de toegang tot dit account. Koppel het nummer opnieuw.',
  template_name_taken:
    'Deze naam bestaat al in deze taal. Een verwijderde naam is 30 dagen geblokkeerd.',
  template_refused:
    'WhatsApp heeft dit geweigerd. Synchroniseer de sjablonen, controleer de tekst en probeer het opnieuw.',
  template_not_approved: 'Dit sjabloon is niet goedgekeurd voor dit nummer.',
  template_values_invalid: 'Dit sjabloon heeft andere waarden nodig. Kies het opnieuw.',
  template_too_long: 'Met deze waarden is het bericht te lang voor WhatsApp.',
  invalid_schedule_time: 'Kies een tijdstip in de toekomst, binnen een jaar.',

  quote_already_sent: 'Deze offerte is verstuurd. Dupliceer de offerte om iets te wijzigen.',
  quote_price_missing: 'Vul eerst bij elke regel een prijs in.',
  quote_changed: 'De offerte is intussen gewijzigd. Controleer het voorbeeld en verstuur opnieuw.',
  language_model_not_configured: 'AI en vertalen zijn niet ingesteld op de server van je bedrijf.',
  translation_failed: 'Dit kon niet worden vertaald.',
  quote_draft_failed: 'De AI kon geen offerte opstellen. Probeer het opnieuw of begin zelf.',
  outside_sharing_window: 'Je locatie wordt op dit moment niet gedeeld.',
  callback_in_past: 'Kies een tijdstip in de toekomst.',
  callback_already_booked: 'Dit gesprek heeft al een terugbelafspraak.',
  calls_not_configured: 'Bellen is niet ingesteld op de server van je bedrijf.',
  sip_not_registered: 'Met dit nummer kun je nu niet bellen. Vraag een beheerder om hulp.',
  sip_password_required: 'Vul het wachtwoord voor deze SIP-server in.',
  emergency_number: 'Bel alarmnummers met de telefoon-app van je toestel.',
  premium_rate_number: 'Met Crewline kun je geen betaalnummers bellen.',
  already_in_call: 'Je bent al in gesprek.',
  call_already_answered: 'Deze oproep is al beantwoord.',
  call_ended: 'Deze oproep is beëindigd.',
  company_details_missing: 'Zonder bedrijfsgegevens kun je geen offerte versturen.',
};
