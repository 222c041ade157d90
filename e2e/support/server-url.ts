export const SERVER_PORT = process.env.E2E_PORT ?? '4310';
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
