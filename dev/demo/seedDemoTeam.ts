import { DEFAULT_TIME_ZONE, type SessionResponse } from '@putlog/domain';
import type { FastifyInstance } from 'fastify';
import { createDemoClient, type DemoClient } from './createDemoClient';
import { DEMO_INSPECTOR, DEMO_MANAGER, DEMO_PASSWORD } from './logins';

export type DemoTeam = Record<'requestAsManager' | 'requestAsInspector', DemoClient>;

/** Creates the company with a manager, an inspector and one open invite. */
export async function seedDemoTeam(server: FastifyInstance): Promise<DemoTeam> {
  async function createAccount(
    path: string,
    { name, email, jobTitle }: typeof DEMO_MANAGER,
    fields: object,
  ): Promise<DemoClient> {
    const payload = { name, email, password: DEMO_PASSWORD, ...fields };
    const { accessToken } = await createDemoClient(server)<SessionResponse>('POST', path, payload);
    const sendRequest = createDemoClient(server, accessToken);
    await sendRequest('PATCH', '/me', { jobTitle });
    return sendRequest;
  }

  const requestAsManager = await createAccount('/auth/signup', DEMO_MANAGER, {
    companyName: 'Demo Scaffolding Ltd',
    timeZone: DEFAULT_TIME_ZONE,
  });
  const inviteInspector = (email: string): Promise<{ inviteUrl: string }> =>
    requestAsManager('POST', '/invites', { email, role: 'inspector' });

  const { inviteUrl } = await inviteInspector(DEMO_INSPECTOR.email);
  const requestAsInspector = await createAccount('/auth/invite/accept', DEMO_INSPECTOR, {
    token: inviteUrl.split('/').at(-1),
  });
  await inviteInspector('demo.starter@example.com');
  return { requestAsManager, requestAsInspector };
}
