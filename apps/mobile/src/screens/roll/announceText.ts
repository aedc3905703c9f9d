import { AccessibilityInfo } from 'react-native';

import type { AppContext } from '@/application/appContext';
import { speakCue } from '@/application/workout/cues';

/** Sends `text` to the screen reader, and speaks it when "Say each exercise" is on. */
export function announceText(context: AppContext, text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
  speakCue(context, text);
}
