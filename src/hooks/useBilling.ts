export function useBilling(): void {}
