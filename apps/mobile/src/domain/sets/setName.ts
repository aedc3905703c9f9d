import { countCharacters } from '@/domain/text';

export const MAX_SET_NAME_LENGTH = 40;

export type SetNameError = 'empty' | 'tooLong' | 'duplicate';

/** Returns the name as it is stored: composed, trimmed, with single spaces. */
export function normalizeSetName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the key on which names are unique. The phone's SQLite folds only ASCII case. */
export function getSetNameKey(name: string): string {
  // Upper case first, so that "ß" and "SS" have one key.
  return normalizeSetName(name).normalize('NFKC').toUpperCase().toLowerCase();
}

export function validateSetName(name: string, otherNames: string[]): SetNameError | null {
  const characterCount = countCharacters(normalizeSetName(name));
  if (characterCount === 0) {
    return 'empty';
  }
  if (characterCount > MAX_SET_NAME_LENGTH) {
    return 'tooLong';
  }
  return otherNames.map(getSetNameKey).includes(getSetNameKey(name)) ? 'duplicate' : null;
}

/** Returns the first unused of "Name copy", "Name copy 2" and so on, shortened to fit. */
export function createCopyName(name: string, copyLabel: string, usedNames: string[]): string {
  const usedKeys = new Set(usedNames.map(getSetNameKey));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ` ${copyLabel}` : ` ${copyLabel} ${copyNumber}`;
    const prefix = Array.from(name).slice(0, MAX_SET_NAME_LENGTH - countCharacters(suffix));
    const copyName = normalizeSetName(prefix.join('') + suffix);
    if (!usedKeys.has(getSetNameKey(copyName))) {
      return copyName;
    }
  }
}
