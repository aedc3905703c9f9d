export const stats = {
  title: 'Stats',
  empty: {
    title: 'Roll your first workout',
    message: 'One exercise is enough to start filling this page.',
    action: 'Roll the dice',
  },
  thisWeek: 'This week',
  weeksAgo_one: 'Last week',
  weeksAgo_other: '{{count}} weeks ago',
  earlierWeek: 'Earlier week',
  laterWeek: 'Later week',
  chartLabel: 'Minutes by day: {{days}}',
  recentWorkouts: 'Recent workouts',
  workout: {
    exercises: 'Exercises',
    entry: '{{name}}, rolled {{roll}}, {{amount}}',
    delete: 'Delete workout',
    deleteTitle: 'Delete this workout?',
    deleteMessage:
      'It will no longer count in your totals, charts and active days. Your XP, level, archetype, trophies and milestones stay.',
  },
} as const;
