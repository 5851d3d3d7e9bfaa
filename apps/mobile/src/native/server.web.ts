/** The backend serves the web build itself. */
export const serverUrl = window.location.origin;
