import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WorkoutSet } from '@/domain/sets/workoutSet';
import type { WorkoutSummary } from '@/domain/workout/workoutSummary';

/** One tab for each origin of a set. */
export type SetTabRoutes = Record<WorkoutSet['origin'], undefined>;

export type RootRoutes = {
  Home: undefined;
  Roll: undefined;
  Summary: WorkoutSummary;
  Sets: NavigatorScreenParams<SetTabRoutes> | undefined;
  SetDetail: { setId: string };
  /** `pickedExerciseIds` is the result that ExercisePicker passes back. */
  SetEditor: { setId?: string; pickedExerciseIds?: string[] };
  ExercisePicker: { maxSelectionCount: number };
  ExerciseLibrary: undefined;
  ExerciseDetail: { exerciseId: string };
  Stats: undefined;
  WorkoutDetail: { workoutId: string };
  Progress: undefined;
  Paywall: undefined;
  Settings: undefined;
  HiddenExercises: undefined;
  Feedback: undefined;
  Backup: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
