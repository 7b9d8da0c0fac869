export const search = {
  placeholder: 'Search conversations',
  contacts: 'Contacts',
  messages: 'Messages and notes',
  moreResults: 'More results',
  loadFailed: 'Couldn’t search',
  prompt: {
    title: 'Search every conversation',
    message: 'Find a name, a phone number, or words from a message, note or voicemail.',
  },
  noResultsHint: 'Check the spelling, or try fewer words.',
};
