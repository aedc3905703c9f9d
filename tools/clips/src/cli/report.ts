import { formatViolation } from '../validation/checks';
import { validateClip } from '../validation/validateClip';
import type { Exercise } from './exercises';

/** Prints the validation result, sets a failing exit code on a violation and returns validity. */
export function reportValidation(
  { id, clip, appearance }: Exercise,
  { keyPosesOnly = false } = {},
): boolean {
  const violations = validateClip(clip, { hairStyle: appearance.hairStyle, keyPosesOnly });
  const isValid = violations.length === 0;
  console.log(`${isValid ? 'PASS' : 'FAIL'} ${id}`);
  for (const violation of violations) {
    console.log(`  ${formatViolation(violation)}`);
  }
  if (!isValid) {
    process.exitCode = 1;
  }
  return isValid;
}
