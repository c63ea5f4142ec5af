export function SyncSwitches(): null {
  return null;
}
