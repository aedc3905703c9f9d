export const summary = {
  title: { finished: 'Nicely done', abandoned: 'We saved your last workout' },
  newActiveDay: {
    finished: 'Today is an active day. That makes {{count, number}}.',
    abandoned: 'It counts as an active day. That makes {{count, number}}.',
  },
  existingActiveDay: {
    finished: 'Today is already an active day',
    abandoned: 'Everything you completed counts.',
  },
  empty: {
    title: 'Nothing logged',
    message: 'No exercise was marked Done, so this workout was not saved. Roll whenever you like.',
  },
  levelUp: 'Level up',
  remainingXp: '{{count, number}} XP to go',
  gainedXp: '+{{count, number}} XP',
  bonus: 'includes {{count}} for finishing',
  archetype: 'New archetype',
  milestone: 'Milestone',
  milestoneMessage: 'Yours to keep, whatever comes next.',
  trophy: 'Trophy',
  home: 'Home',
} as const;
