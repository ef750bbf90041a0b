export const VISIBILITIES = ['private', 'followers', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];
