export const trophies = {
  firstWorkout: {
    title: 'First roll',
    rule: 'Finish your first workout.',
    earned: 'You finished your first workout.',
  },
  firstSix: {
    title: 'Lucky six',
    rule: 'Roll a six and see it through.',
    earned: 'You rolled a six and saw it through.',
  },
  reps100: {
    title: '100 reps',
    rule: 'Complete 100 reps in total.',
    earned: 'Your first hundred reps are in.',
  },
  allCategories: {
    title: 'All-rounder',
    rule: 'Try an exercise from each of the four categories.',
    earned: 'You tried every category.',
  },
  firstSet: {
    title: 'Ready, set',
    rule: 'Work out with any set.',
    earned: 'You worked out with a set.',
  },
  workout5Minutes: {
    title: 'High five',
    rule: 'Move for 5 minutes in one workout.',
    earned: 'Five minutes in one go.',
  },
  week3Days: {
    title: 'Hat trick',
    rule: 'Be active on any 3 days of one week.',
    earned: 'Three active days in one week.',
  },
  endless10: {
    title: 'On a roll',
    rule: 'Complete 10 exercises in one Endless run.',
    earned: 'Ten exercises in one Endless run.',
  },
  workouts10: {
    title: 'Regular',
    rule: 'Finish 10 workouts.',
    earned: 'Ten workouts and counting.',
  },
  exercises25: {
    title: 'Explorer',
    rule: 'Try 25 different exercises.',
    earned: 'You tried 25 different exercises.',
  },
  allRolls: {
    title: 'Every face',
    rule: 'Complete a roll of every number from 1 to 6 in one workout.',
    earned: 'One to six, all in one workout.',
  },
  comeback: {
    title: 'Welcome back',
    rule: 'Whenever life brings a week or more off, this is here for your return.',
    earned: "It's good to see you again.",
  },
  reps1000: {
    title: '1,000 reps',
    rule: 'Complete 1,000 reps in total.',
    earned: 'A thousand reps, one roll at a time.',
  },
  timed30Minutes: {
    title: 'Timekeeper',
    rule: 'Spend 30 minutes in timed exercises, in total.',
    earned: 'Half an hour of timed exercises.',
  },
  week60Minutes: {
    title: 'Full hour',
    rule: 'Move for 60 minutes in one week.',
    earned: 'Sixty minutes in one week.',
  },
  workout15Minutes: {
    title: 'Quarter hour',
    rule: 'Move for 15 minutes in one workout.',
    earned: 'Fifteen minutes in one go.',
  },
  workout200Reps: {
    title: 'Big day',
    rule: 'Complete 200 reps in one workout.',
    earned: 'Two hundred reps in one workout.',
  },
  sets20: {
    title: 'Set piece',
    rule: 'Work out with a set 20 times.',
    earned: 'Twenty workouts with a set.',
  },
  fullBodyCore1000: {
    title: 'Solid core',
    rule: 'Earn 1,000 XP in Full body & core.',
    earned: '1,000 XP in Full body & core.',
  },
  legsGlutes1000: {
    title: 'Sure-footed',
    rule: 'Earn 1,000 XP in Legs & glutes.',
    earned: '1,000 XP in Legs & glutes.',
  },
  cardioHiit1000: {
    title: 'Big heart',
    rule: 'Earn 1,000 XP in Cardio & HIIT.',
    earned: '1,000 XP in Cardio & HIIT.',
  },
  mobilityYoga1000: {
    title: 'Willow',
    rule: 'Earn 1,000 XP in Mobility & yoga.',
    earned: '1,000 XP in Mobility & yoga.',
  },
  exercises50: {
    title: 'Collector',
    rule: 'Try 50 different exercises.',
    earned: 'You tried 50 different exercises.',
  },
  level10: { title: 'Double digits', rule: 'Reach level 10.', earned: 'You reached level 10.' },
  sixes100: {
    title: 'High roller',
    rule: 'Complete 100 rolls of six.',
    earned: 'A hundred sixes, all completed.',
  },
  endless50: {
    title: 'Long run',
    rule: 'Complete 50 exercises in one Endless run.',
    earned: 'Fifty exercises in one Endless run.',
  },
  workouts100: { title: 'Century', rule: 'Finish 100 workouts.', earned: 'One hundred workouts.' },
  minutes1000: {
    title: 'Time well spent',
    rule: 'Move for 1,000 minutes in total.',
    earned: 'A thousand minutes on the move.',
  },
  reps10000: {
    title: '10,000 reps',
    rule: 'Complete 10,000 reps in total.',
    earned: 'Ten thousand reps. Take a bow.',
  },
  level20: { title: 'Dice legend', rule: 'Reach level 20.', earned: 'You reached level 20.' },
} as const;
