export function RemindersSection(): null {
  return null;
}
