import { recordAction } from './activeTime';
import {
  AUTO_START_LEAD_IN_MS,
  getCountdownPhase,
  getLoggedAmount,
  LEAD_IN_MS,
  pauseCountdown,
  startCountdown,
} from './countdown';
import { type RollInputs, rollTurn, showPrompt, updateCursor } from './nextTurn';
import { isGoalDue } from './timeGoal';
import type { ActiveWorkout, Entry, Turn } from './types';

const MAX_REROLL_COUNT = 3;
export const MIN_REP_COUNT = 1;
export const MAX_REP_COUNT = 999;

/** An action on the turn `turnId`. It does nothing once that turn has left the screen. */
type TurnAction = { turnId: string } & (
  | { type: 'complete' }
  | { type: 'completeAutomatically' }
  | { type: 'skip' }
  | { type: 'reroll' }
  | { type: 'replaceExercise' }
  | { type: 'adjustReps'; difference: number }
  | { type: 'startCountdown' }
  | { type: 'pauseCountdown' }
);

export type WorkoutAction = TurnAction | { type: 'rollAgain' } | { type: 'undo' };

export function getRemainingRerollCount(workout: ActiveWorkout): number {
  return MAX_REROLL_COUNT - workout.rerollsUsed;
}

export function createEntry(turn: Turn, now: number): Entry {
  return {
    id: turn.id,
    exerciseId: turn.exercise.id,
    exerciseName: turn.exercise.name,
    category: turn.exercise.category,
    kind: turn.exercise.kind,
    roll: turn.roll,
    amount: getLoggedAmount(turn, now),
    completedAt: now,
  };
}

function advanceEndless(workout: ActiveWorkout, turn: Turn, inputs: RollInputs): ActiveWorkout {
  const usedExerciseIds = [...workout.cursor.usedExerciseIds, turn.exercise.id];
  if (isGoalDue(workout, inputs.goalMinutes)) {
    const changes = { usedExerciseIds, offeredGoalMinutes: inputs.goalMinutes };
    return showPrompt(updateCursor(workout, changes), 'goalReached');
  }
  return rollTurn(updateCursor(workout, { usedExerciseIds }), inputs);
}

function advanceWorkout(
  workout: ActiveWorkout,
  turn: Turn,
  outcome: 'completed' | 'skipped',
  inputs: RollInputs,
): ActiveWorkout {
  switch (workout.mode) {
    case 'single':
      return showPrompt(workout, outcome);
    case 'endless':
      return advanceEndless(workout, turn, inputs);
    case 'set':
      return rollTurn(updateCursor(workout, { setIndex: workout.cursor.setIndex + 1 }), inputs);
  }
}

function completeTurn(workout: ActiveWorkout, turn: Turn, inputs: RollInputs): ActiveWorkout {
  const loggedWorkout = {
    ...workout,
    entries: [...workout.entries, createEntry(turn, inputs.now)],
    undoCursor: { ...workout.cursor, stage: pauseCountdown(turn, inputs.now) },
  };
  return advanceWorkout(loggedWorkout, turn, 'completed', inputs);
}

function startNextCountdown(workout: ActiveWorkout, now: number): ActiveWorkout {
  const { stage } = workout.cursor;
  return stage.type === 'turn'
    ? updateCursor(workout, { stage: startCountdown(stage, now, AUTO_START_LEAD_IN_MS) })
    : workout;
}

function isTurnActionAllowed(
  workout: ActiveWorkout,
  turn: Turn,
  action: TurnAction,
  now: number,
): boolean {
  if (action.turnId !== turn.id) {
    return false;
  }
  switch (action.type) {
    case 'reroll':
      return getRemainingRerollCount(workout) > 0;
    case 'completeAutomatically':
      return workout.mode !== 'single' && getCountdownPhase(turn, now) === 'ended';
    case 'adjustReps':
      return turn.exercise.kind === 'reps';
    default:
      return true;
  }
}

function applyTurnAction(
  workout: ActiveWorkout,
  turn: Turn,
  action: TurnAction,
  inputs: RollInputs,
): ActiveWorkout {
  switch (action.type) {
    case 'complete':
      return completeTurn(workout, turn, inputs);
    case 'completeAutomatically':
      return startNextCountdown(completeTurn(workout, turn, inputs), inputs.now);
    case 'skip':
      return advanceWorkout(workout, turn, 'skipped', inputs);
    case 'reroll':
      return rollTurn({ ...workout, rerollsUsed: workout.rerollsUsed + 1 }, inputs);
    case 'replaceExercise':
      return rollTurn(workout, inputs);
    case 'adjustReps': {
      const repCount = turn.amount + action.difference;
      const amount = Math.min(Math.max(repCount, MIN_REP_COUNT), MAX_REP_COUNT);
      return updateCursor(workout, { stage: { ...turn, amount } });
    }
    case 'startCountdown':
      return updateCursor(workout, { stage: startCountdown(turn, inputs.now, LEAD_IN_MS) });
    case 'pauseCountdown':
      return updateCursor(workout, { stage: pauseCountdown(turn, inputs.now) });
  }
}

/** Returns the workout after `action`, or `workout` itself when the action does not apply. */
export function applyWorkoutAction(
  workout: ActiveWorkout,
  action: WorkoutAction,
  inputs: RollInputs,
): ActiveWorkout {
  const { cursor, undoCursor, entries } = workout;
  const { stage } = cursor;
  const recordedWorkout = recordAction(workout, inputs.now);
  switch (action.type) {
    case 'undo':
      return undoCursor
        ? { ...recordedWorkout, cursor: undoCursor, entries: entries.slice(0, -1) }
        : workout;
    case 'rollAgain':
      return stage.type === 'prompt' ? rollTurn(recordedWorkout, inputs) : workout;
    default:
      return stage.type === 'turn' && isTurnActionAllowed(workout, stage, action, inputs.now)
        ? applyTurnAction(recordedWorkout, stage, action, inputs)
        : workout;
  }
}
