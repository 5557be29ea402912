/**
 * Sends HTTP requests under /api. A plain `body` is sent as JSON; a string or FormData as it is.
 * A response's `body` is parsed JSON, or else a Buffer.
 */
export function createApiClient(serverUrl: string, accessToken?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && typeof body !== 'string' && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJsonBody = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    sendRequest,
    get: (path: string, headers = {}) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) => sendRequest('POST', path, body, headers),
    patch: (path: string, body: unknown, headers = {}) => sendRequest('PATCH', path, body, headers),
    delete: (path: string, headers = {}) => sendRequest('DELETE', path, undefined, headers),
  };
}
