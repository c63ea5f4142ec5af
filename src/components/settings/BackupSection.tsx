export function BackupSection(): null {
  return null;
}
