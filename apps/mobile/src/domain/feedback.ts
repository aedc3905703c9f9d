import { countCharacters } from './text';

export const MAX_FEEDBACK_LENGTH = 2000;

export function isValidFeedback(message: string): boolean {
  const characterCount = countCharacters(message.trim());
  return characterCount >= 1 && characterCount <= MAX_FEEDBACK_LENGTH;
}
