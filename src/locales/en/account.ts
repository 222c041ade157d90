export const account = {
  modeTitle: 'What brings you here?',
  modeMessage: 'This decides which tools come first. You can change it any time.',
  focusTitle: 'What do you want to focus on?',
  focusMessage: 'Pick any that fit.',
  step: 'Step {{number}} of 2',
  getStarted: 'Get started',
  modes: {
    owner: {
      label: 'Owner',
      description: 'I run one or more facilities',
    },
    consultant: {
      label: 'Consultant',
      description: 'I advise facilities',
    },
    placement: {
      label: 'Placement agency',
      description: 'I find rooms for families',
    },
    learning: {
      label: 'Learning',
      description: 'I am studying for the core exam',
    },
  },
  focusAreas: {
    network: {
      label: 'Network',
      description: 'Meet owners and find rooms',
    },
    learning: {
      label: 'Learning',
      description: 'Practice questions and recordings',
    },
    staff_training: {
      label: 'Staff training',
      description: 'Assign short lessons to your team',
    },
    assistant: {
      label: 'AI assistant',
      description: 'Answers with sources, for eligible accounts',
    },
  },
  settings: 'Settings',
  mode: 'Mode',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'What Sabal stored on this phone for offline use will be erased.',
  unsentChanges_one: "{{count}} change hasn't synced yet and will be lost.",
  unsentChanges_other: "{{count}} changes haven't synced yet and will be lost.",
  unsentDrafts_one: '{{count}} draft or unsent message will be lost.',
  unsentDrafts_other: '{{count}} drafts or unsent messages will be lost.',
};
