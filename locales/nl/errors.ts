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

  service_window_closed: 'Het 24-uursvenster is gesloten. Je kunt alleen een sjabloon sturen.',
  message_not_failed: 'Dit bericht is al opnieuw verzonden.',

  empty_file: 'Dit bestand is leeg.',
  unsupported_file_type: 'Dit type bestand wordt niet ondersteund.',

  invalid_phone_number: 'Dit is geen geldig telefoonnummer. Begin voor een ander land met +.',
  label_name_taken: 'Er is al een label met deze naam.',
};
