export const features = {
  title: 'Features',
  loadFailed: 'Couldn’t load the features',
  heading: 'For the whole team',
  footnote: 'A change reaches everyone’s phone straight away.',
  teamMap: { title: 'Team map', description: 'See where colleagues are and who is nearest' },
  aiQuotes: { title: 'AI quotes', description: 'Let the AI draft quotes for your team to check' },
};
