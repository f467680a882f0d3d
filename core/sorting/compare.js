/** Orders numbers, or strings by code unit, such as calendar dates. */
export function compareAscending(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
