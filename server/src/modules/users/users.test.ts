import { DEFAULT_NOTIFICATION_PREFERENCES } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { setUpTestCompany } from '../../../test/testCompany';
import { users } from '../../database/schema/accounts';

const { server, inspector } = setUpTestCompany();

describe('PATCH /me', () => {
  it('changes only the given profile fields, and never the role', async () => {
    const notificationPreferences = {
      ...DEFAULT_NOTIFICATION_PREFERENCES,
      channels: { email: false, push: true },
    };
    await inspector.patch('/me', { phone: '020 7946 0000', jobTitle: ' Scaffolder ' });
    await inspector.patch('/me', { notificationPreferences, pushEndpoint: 'test-endpoint' });
    await inspector.patch('/me', { phone: ' ' });

    const { body } = await inspector.patch('/me', { role: 'manager' });

    expect(body).toEqual({
      ...inspector.user,
      phone: null,
      jobTitle: 'Scaffolder',
      notificationPreferences,
    });
    expect(await server.database.$count(users, eq(users.pushEndpoint, 'test-endpoint'))).toBe(1);
  });
});
