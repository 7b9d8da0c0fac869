export const privacy = {
  title: 'Privacy',
  export: 'Export data',
  exportHint: 'Everything stored about this contact, as a ZIP file',
  exporting: 'Preparing the file…',
  erase: 'Erase contact',
  question: 'Erase {{name}}?',
  warning:
    'Their messages, notes, files and quotes are deleted for the whole team, on every number. This can’t be undone.',
  confirm: 'Erase',
  erased: 'Contact erased',
};
