/** Returns a copy of `members` without `value` if it is present, and else with `value` last. */
export function toggleMember<Value>(members: Iterable<Value>, value: Value): Set<Value> {
  const result = new Set(members);
  if (!result.delete(value)) result.add(value);
  return result;
}
