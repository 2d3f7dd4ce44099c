/** The server's address, inlined at build time. Empty when the build has none. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';
