/** The bridge's limit, which the app's own names share. */
export const MAX_NAME_LENGTH = 32
