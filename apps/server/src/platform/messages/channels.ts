export const CHANNELS = ['mobile', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];
