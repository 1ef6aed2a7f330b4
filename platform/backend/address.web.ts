/** The server that serves the browser app is its backend too. */
export const backendUrl: string | null = window.location.origin;
