import { shipTagOrder } from '@putlog/server/modules/tagOrders/shipTagOrder';
import { addMember } from '@putlog/server/test/accounts';
import { expect, test } from './support/fixtures';
import { getControl, getField } from './support/locators';
import { signIn } from './support/signIn';

test('an inspector orders tags and sees the order go from Requested to Shipped', async ({
  page,
  server,
  manager,
}) => {
  await signIn(page, await addMember(server, manager), '/settings/tag-orders');
  const quantityField = getField(page, 'Number of tags');
  const addressField = getField(page, 'Delivery address');
  await quantityField.fill('5000');
  await addressField.fill('12 Quay Street\nLeeds');
  await getControl(page, 'Order tags').click();
  await expect(page.getByText('Enter a number of tags from 1 to 1,000')).toBeVisible();

  await quantityField.fill(' 1,000 ');
  await getControl(page, 'Order tags').dblclick();
  await expect(page.getByText('Requested')).toBeVisible();
  await expect(addressField).toHaveValue('');
  const { items } = (await manager.get('/tag-orders')).body;
  expect(items).toMatchObject([{ quantity: 1000, deliveryAddress: '12 Quay Street\nLeeds' }]);

  await shipTagOrder(server, items[0].id);
  await page.reload();
  await expect(page.getByText('Shipped', { exact: true })).toBeVisible();
});
