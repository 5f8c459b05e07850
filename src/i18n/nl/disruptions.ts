export const disruptions = {} as const;
