export const buzz: (outcome: 'success' | 'error') => void = () => undefined;
