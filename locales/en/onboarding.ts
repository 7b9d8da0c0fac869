export const onboarding = {
  welcome: 'Welcome, {{name}}',
  introduction: 'Get {{name}} ready for its first customer.',
  progress: '{{doneCount}} of {{stepCount}}',
  start: 'Start',
  doneStep: '{{title}}, done',
  hide: 'Hide this checklist',
  number: { title: 'Link a business number', hint: 'For your WhatsApp messages' },
  hours: { title: 'Set opening hours', hint: 'For calls, the AI and notifications' },
  company: { title: 'Add company details', hint: 'Needed to send quotes' },
  knowledge: { title: 'Teach the AI assistant', hint: 'Add your website or documents' },
  team: { title: 'Invite your team', hint: 'Share the inbox and the calls' },
};
