/** Parses the comma-separated value of the option `--<name>`. */
export function parseNumberList(name: string, value: string | undefined): number[] | undefined {
  const numbers = value?.split(',').map(Number);
  if (numbers?.some(Number.isNaN)) {
    throw new Error(`--${name} must be numbers separated by commas, got '${String(value)}'`);
  }
  return numbers;
}
