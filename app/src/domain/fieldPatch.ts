/** The fields of `current` that `fields` names. */
export function pickFields<Fields extends object>(
  current: Fields,
  fields: Partial<Fields>,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(current).filter(([name]) => name in fields),
  ) as Partial<Fields>;
}

/** The defined entries of `fields` that differ from `current`. */
export function getChangedFields<Fields extends object>(
  current: Fields,
  fields: Partial<Fields>,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        value !== undefined &&
        JSON.stringify(value) !== JSON.stringify(current[name as keyof Fields]),
    ),
  ) as Partial<Fields>;
}
