export type Speech = {
  /** Interrupts the current utterance and speaks `text`. It never throws. */
  speakText: (text: string) => void;
  stopSpeaking: () => void;
};
