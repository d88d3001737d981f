export function useOrderEvents(): void {}
