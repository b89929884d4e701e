/** Returns `value`, or throws if it is missing. For invariants, not for user input. */
export function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) throw new Error(`${name} is ${value}`);
  return value;
}
