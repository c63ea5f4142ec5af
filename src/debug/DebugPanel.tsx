export function DebugPanel(): null {
  return null;
}
