import type { FastifyInstance } from 'fastify';

export type DemoClient = <Body>(
  method: 'GET' | 'POST' | 'PATCH',
  path: string,
  payload?: object,
) => Promise<Body>;

/** Calls the API in process, so that the demo data passes the same rules as a user's. */
export function createDemoClient(server: FastifyInstance, accessToken?: string): DemoClient {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  return async (method, path, payload) => {
    const response = await server.inject({ method, url: `/api${path}`, headers, payload });
    if (response.statusCode >= 300) {
      throw new Error(`${method} ${path} returned ${response.statusCode}: ${response.body}`);
    }
    return response.json();
  };
}
