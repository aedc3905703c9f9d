export const launch = {
  databaseFailure: {
    title: "Pipstep couldn't open your data",
    message: 'Nothing has been changed or lost. If your phone is full, free some space and retry.',
  },
  renderFailure: {
    title: 'The dice fell off the table',
    message: 'Something went wrong on our side. Everything you logged is safe.',
  },
  resume: {
    title: 'Resume or finish',
    message_zero: '{{name}} is still in progress, with nothing logged yet.',
    message_one: '{{name}} is still in progress, with {{count}} exercise done.',
    message_other: '{{name}} is still in progress, with {{count}} exercises done.',
    resume: 'Resume',
    finish: 'Finish',
  },
} as const;
