/** Jest's global teardown. */
export default function stopServer() {
  return globalThis.stopTestServer();
}
