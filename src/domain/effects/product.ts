/** The in-app unlocks, one for each effect. */
export const PRODUCTS = ['lava', 'music'] as const
export type Product = (typeof PRODUCTS)[number]
