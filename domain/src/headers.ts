/** Response header: the server's business time as ISO 8601. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Request header: the value `cookie` moves the refresh token from the body to a cookie. */
export const TOKEN_TRANSPORT_HEADER = 'x-token-transport';
