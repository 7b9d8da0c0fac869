import type { ApiErrorCode } from '@/lib/api/api-error';

export const errors = {
  network_error: 'Can’t reach the server. Check your connection and try again.',
  unexpected_error: 'Something went wrong. Try again in a moment.',

  invalid_request: 'Something you entered isn’t valid. Check it and try again.',
  not_found: 'This no longer exists.',
  conflict: 'This was changed in the meantime. Refresh and try again.',
  body_too_large: 'That’s too large to send.',
  service_unavailable: 'The server is unavailable right now. Try again in a moment.',
  internal_error: 'Something went wrong on the server. Try again in a moment.',

  invalid_credentials: 'That email and password don’t match.',
  invalid_token: 'Your session has ended. Sign in again.',
  too_many_attempts: 'Too many attempts. Wait 15 minutes, then try again.',
  organisation_required: 'Ask your employer for access.',
  admin_required: 'Only admins can change this',
  mfa_setup_required: 'Set up two-factor authentication first.',
  mfa_mandatory: 'Admins can’t turn off two-factor authentication.',
  sign_in_expired: 'That took too long. Sign in again.',
  invalid_code: 'That code is wrong or has been used. Try the next one.',
  invalid_passkey: 'That passkey wasn’t accepted. Try again, or use your password.',
  invalid_link: 'This link has expired or has already been used.',
  incorrect_password: 'That isn’t your current password.',
  email_in_use: 'This email address already has an account.',
  invitation_for_other_account: 'This invitation is for a different email address.',
  already_a_member: 'This account is already part of a team.',
  mail_not_configured: 'This server can’t send email. Ask whoever manages it for help.',

  last_admin: 'Your team needs at least one admin. Make someone else an admin first.',
  feature_disabled: 'An admin has switched this feature off.',
  number_already_linked: 'This number is linked to another organisation.',
  whatsapp_token_rejected:
    'Meta didn’t accept this token. It may be incomplete, expired or missing a permission.',
  whatsapp_account_not_found:
    'The token has no access to this account or number. Check the account ID.',

  service_window_closed: 'The 24-hour window has closed. Only a template can be sent.',
  message_not_failed: 'This message has already been sent again.',

  empty_file: 'That file is empty.',
  unsupported_file_type: 'That type of file isn’t supported.',

  invalid_phone_number: 'That isn’t a valid phone number. For another country, start with +.',
  label_name_taken: 'There is already a label with this name.',

  whatsapp_unavailable: 'WhatsApp didn’t answer. Try again in a moment.',
  template_access_denied: 'WhatsApp refused access to this account. Link the number again.',
  template_name_taken:
    'This name is already used in this language. A deleted name is blocked for 30 days.',
  template_refused: 'WhatsApp refused this. Sync the templates, check the wording and try again.',
  template_not_approved: 'This template isn’t approved for this number.',
  template_values_invalid: 'This template needs other values. Choose it again.',
  template_too_long: 'With these values the message is too long for WhatsApp.',
  invalid_schedule_time: 'Choose a time in the future, within a year.',

  quote_already_sent: 'This quote has been sent. Duplicate it to make changes.',
  quote_price_missing: 'Enter a price for every line first.',
  quote_changed: 'The quote changed in the meantime. Check the preview and send it again.',
  company_details_missing: 'A quote can’t be sent without company details.',

  language_model_not_configured: 'AI and translation aren’t set up on your firm’s server.',
  translation_failed: 'This couldn’t be translated.',
  quote_draft_failed: 'The AI couldn’t draft a quote. Try again, or start with a blank one.',
  outside_sharing_window: 'Your location isn’t shared at this time.',
  callback_in_past: 'Choose a time in the future.',
  callback_already_booked: 'This conversation already has a callback.',
  calls_not_configured: 'Calls aren’t set up on your firm’s server.',
  sip_not_registered: 'This number can’t make calls right now. Ask an admin to check it.',
  sip_password_required: 'Enter the password for this SIP server.',
  emergency_number: 'Call emergency numbers with your phone’s own dialler.',
  premium_rate_number: 'Premium-rate numbers can’t be called from Crewline.',
  already_in_call: 'You’re already in a call.',
  call_already_answered: 'This call has already been answered.',
  call_ended: 'This call has ended.',
} satisfies Record<ApiErrorCode, string>;
