import { expect, test } from './support/fixtures';

// As the proxy, the loopback server answers for a host that is not a secure context.
test.use({ proxy: ({ server }, use) => use({ server: server.url }) });

test('the web app asks for HTTPS in an insecure context', async ({ page }) => {
  await page.goto('http://putlog.test/');

  await expect(page.getByText(/needs a secure connection.*https:/)).toBeVisible();
});
