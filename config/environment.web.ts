/** The server that delivers the browser version also serves its API. */
export const API_URL: string = window.location.origin;
