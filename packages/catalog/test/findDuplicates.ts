/** Returns each element of `values` that equals an earlier element. */
export function findDuplicates<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
