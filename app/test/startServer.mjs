import { tsImport } from 'tsx/esm/api';

/** Jest's global set-up: runs the production server build on a temporary database. */
export default async function startServer() {
  const { createServerEnvironment, startServerProcess } = await tsImport(
    '@putlog/server/test/serverProcess',
    import.meta.url,
  );
  const environment = await createServerEnvironment();
  try {
    const server = await startServerProcess(environment.variables);
    process.env.TEST_SERVER_URL = server.url;
    globalThis.stopTestServer = () => server.stop().then(environment.remove);
  } catch (error) {
    await environment.remove();
    throw error;
  }
}
