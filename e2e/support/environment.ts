/** Added to every development port, so that the tests can run beside `npm run dev`. */
export const PORT_OFFSET = 100;

export const API_URL = `http://localhost:${8000 + PORT_OFFSET}`;
export const SIMULATOR_URL = `http://127.0.0.1:${8001 + PORT_OFFSET}`;
export const APP_URL = `http://localhost:${8081 + PORT_OFFSET}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
