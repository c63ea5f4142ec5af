export function SyncSection(): null {
  return null;
}
