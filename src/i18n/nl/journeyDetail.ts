export const journeyDetail = {} as const;
