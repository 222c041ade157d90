export const home = {
  greeting: 'Hello, {{name}}',
  tools: 'Your tools',
  ofTotal: 'of {{count}}',
  itemsDone: 'checklist items done',
  pendingClaim: {
    title: 'Your claim is in review',
    message: "We'll e-mail you the decision on {{name}}.",
    action: 'View my claim',
  },
  tiles: {
    library: 'Library',
    training: 'Training',
    myTraining: 'My training',
    assistant: 'Assistant',
    members: 'Members',
    rooms: 'Rooms',
    directory: 'Directory',
    contacts: 'Contacts',
    network: 'Network',
    study: 'Study',
    reminders: 'Reminders',
    claims: 'My claims',
    review: 'Review queue',
  },
  nextSteps: {
    owner: {
      title: 'Claim your facility',
      message: 'Post rooms and open your private workspace.',
      action: 'Find my facility',
    },
    placement: {
      title: 'Find a room',
      message: 'See what owners have open right now.',
      action: 'Browse rooms',
    },
    consultant: {
      title: 'Look up a facility',
      message: 'Every facility on the state list, with its license.',
      action: 'Open directory',
    },
    learning: {
      title: 'Study for the exam',
      message: 'Short sessions, each answer with its source.',
      action: 'Start studying',
    },
  },
};
