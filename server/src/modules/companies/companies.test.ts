import { describe, expect, it } from 'vitest';
import { signUpCompany } from '../../../test/accounts';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

describe('PATCH /company', () => {
  it('changes the settings, and never the subscription', async () => {
    const manager = await signUpCompany(server);
    const settings = {
      name: 'Renamed Scaffolding',
      timeZone: 'Australia/Perth',
      reminderHours: 48,
    };
    await manager.patch('/company', settings);

    const { body } = await manager.patch('/company', { subState: 'active' });

    expect(body).toMatchObject({ ...settings, subState: 'trial' });
    expect(body).not.toHaveProperty('paymentCustomerId');
  });
});
