export const backup = {
  title: 'Back up or restore',
  create: {
    title: 'Back up',
    message:
      'One file with your workouts, sets, progress and settings. Keep it anywhere you like. Premium comes back through the store.',
    action: 'Save a backup',
    failed: "The backup couldn't be saved. Please try again.",
  },
  restore: {
    title: 'Restore',
    message: 'Adds what a backup holds to this phone. Your workouts here are kept.',
    action: 'Choose a backup file',
    confirmTitle: 'Restore this backup?',
    confirmMessage: "Saved {{date}}. Its settings replace this phone's.",
    omittedSets: 'Over the limit of {{limit}} sets, so left out: {{names}}',
    confirm: 'Restore',
    running: 'Restoring…',
    finished: 'Backup restored',
  },
  error: {
    tooLarge: 'That file is over {{megabytes}} MB, too large for a backup. Nothing was changed.',
    empty: 'That file is empty. Nothing was changed.',
    foreign: "That file isn't a Pipstep backup. Nothing was changed.",
    truncated: 'That backup is incomplete or damaged. Try another copy. Nothing was changed.',
    newerVersion: 'That backup is from a newer Pipstep. Update the app first. Nothing was changed.',
    invalidField: 'That backup has an invalid value at {{fieldPath}}. Nothing was changed.',
    unreadable: "That file couldn't be read. Nothing was changed.",
    failed: "The restore didn't finish. Nothing was lost, so please try again.",
  },
} as const;
