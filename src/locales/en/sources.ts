export const sources = {
  source_one: 'Source',
  source_other: 'Sources',
  asOf: 'Text as of {{date}}',
  changed: 'Source changed',
  openOfficial: 'Open the official text',
  showSection: 'Show the whole section',
  repealed: 'This section has been repealed.',
  notice: 'This copy is unofficial. It is not legal advice.',
};
