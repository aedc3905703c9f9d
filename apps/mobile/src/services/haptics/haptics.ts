export type HapticPattern = 'selection' | 'impact' | 'success';

export type Haptics = {
  playPattern: (pattern: HapticPattern) => void;
};
