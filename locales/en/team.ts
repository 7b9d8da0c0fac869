export const team = {
  title: 'Team',
  loadFailed: 'Couldn’t load your team',
  member: 'Team member',
  members: { admin: 'Admins', agent: 'Agents' },
  deactivated: 'Deactivated',
  invite: 'Invite',
  role: 'Role',
  roleHints: {
    agent: 'Handles conversations, calls and quotes',
    admin: 'Also manages numbers, settings and the team',
  },
  access: 'Access',
  reactivate: 'Reactivate',
  resetMfa: 'Reset two-factor authentication',
  promotion: {
    title: 'Make {{name}} an admin?',
    message: 'Admins can change every setting, and must use two-factor authentication.',
    action: 'Make admin',
  },
  demotion: {
    title: 'Make {{name}} an agent?',
    message: 'Agents can’t change settings or manage the team. Invitations they sent are revoked.',
    action: 'Make agent',
  },
  deactivation: {
    title: 'Deactivate {{name}}?',
    message:
      'They’re signed out everywhere, their shifts are deleted and their open conversations return to New. Their name stays on past messages.',
    action: 'Deactivate',
  },
  mfaReset: {
    title: 'Reset it for {{name}}?',
    message:
      'They’re signed out everywhere, and their authenticator and recovery codes stop working.',
    action: 'Reset',
  },
  invitations: {
    title: 'Invited',
    loadFailed: 'Couldn’t load the invitations',
    new: 'Invite a colleague',
    send: 'Send invitation',
    mailed: {
      title: 'Invitation sent',
      message: '{{email}} will get a link that works once, for 7 days.',
    },
    notMailed: {
      title: 'Invitation ready',
      message:
        'This server can’t send email, so share the link with {{email}} yourself. It works once, for 7 days.',
    },
    share: 'Share link',
    shareText: 'Join our team on Crewline: {{url}}',
    validUntil: 'valid until {{date}}',
    expired: 'expired',
    renew: 'Invite again',
    renewHint: 'The previous link stops working',
    renewed: 'Invitation renewed',
    revocation: {
      title: 'Revoke this invitation?',
      message: 'The link stops working straight away.',
      confirmLabel: 'Revoke',
    },
  },
};
