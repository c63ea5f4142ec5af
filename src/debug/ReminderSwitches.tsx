export function ReminderSwitches(): null {
  return null;
}
