export const DURATION_MS = { fast: 120, medium: 200, slow: 400 } as const;
