import {
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { WorkoutSummary } from '@/domain/workout/workoutSummary';
import { useAppContext } from '@/hooks/useAppContext';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { ExerciseDetailScreen } from '@/screens/exercises/ExerciseDetailScreen';
import { ExerciseLibraryScreen } from '@/screens/exercises/ExerciseLibraryScreen';
import { ExercisePickerScreen } from '@/screens/exercises/ExercisePickerScreen';
import { HiddenExercisesScreen } from '@/screens/exercises/HiddenExercisesScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ResumeDialog } from '@/screens/launch/ResumeDialog';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { RollScreen } from '@/screens/roll/RollScreen';
import { SetEditorScreen } from '@/screens/setEditor/SetEditorScreen';
import { SetDetailScreen } from '@/screens/sets/SetDetailScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';
import { WorkoutDetailScreen } from '@/screens/stats/WorkoutDetailScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';

import type { RootRoutes } from './routes';
import { SetTabs } from './SetTabs';
import { useNavigationTheme } from './useNavigationTheme';
import { useWorkoutEndNavigation } from './useWorkoutEndNavigation';

const Stack = createNativeStackNavigator<RootRoutes>();

/** A summary at launch belongs to a workout that was abandoned while the app was closed. */
function getInitialState(summary: WorkoutSummary | null): InitialState | undefined {
  return summary ? { routes: [{ name: 'Home' }, { name: 'Summary', params: summary }] } : undefined;
}

export function RootNavigator(): ReactElement {
  const { store } = useAppContext();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const theme = useNavigationTheme();
  useWorkoutEndNavigation(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={getInitialState(store.getState().lastSummary)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Sets" component={SetTabs} />
        <Stack.Screen name="SetDetail" component={SetDetailScreen} />
        <Stack.Screen name="ExerciseLibrary" component={ExerciseLibraryScreen} />
        <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
        <Stack.Screen name="Stats" component={StatsScreen} />
        <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="HiddenExercises" component={HiddenExercisesScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="Roll" component={RollScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="SetEditor" component={SetEditorScreen} />
          <Stack.Screen name="ExercisePicker" component={ExercisePickerScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <ResumeDialog />
    </NavigationContainer>
  );
}
