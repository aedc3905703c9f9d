import { useColor } from '@pipstep/ui';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';

export function useNavigationTheme(): Theme {
  return {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      primary: useColor('accent-text'),
      background: useColor('background'),
      card: useColor('surface'),
      text: useColor('foreground'),
      border: useColor('separator'),
      notification: useColor('accent'),
    },
  };
}
