export const notifications = {
  title: 'Notifications',
  offHint: 'Turn them on to hear about messages and mentions',
  channel: 'Messages and mentions',
};
