export function useFocusEnd(): void {}
