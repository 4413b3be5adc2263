export const API_PORT = 18080;
export const APP_PORT = 18081;

/** Set both variables to test against servers that are already running. */
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
