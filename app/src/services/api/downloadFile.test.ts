import { addMember } from '@putlog/server/test/accounts';
import { createProject } from '@putlog/server/test/scaffolds';
import { setUpTestCompany } from '@putlog/server/test/testCompany';
import { expect, it, vi } from 'vitest';
import { createDevice } from '../../../test/device';
import { getAuthorizationHeaders, selectSession } from '../../store';
import { downloadFile } from './downloadFile';
import { downloadRequests } from './downloadRequests';

const { server, manager } = setUpTestCompany();

async function fetchFile({ url, headers }) {
  const response = await fetch(url, { headers });
  const body = await response.text();
  return response.ok
    ? { outcome: 'delivered' }
    : { outcome: 'refused', status: response.status, body };
}

function fetchFileWithoutToken({ url }) {
  return fetchFile({ url, headers: {} });
}

async function prepareDownload(member = manager) {
  const { id, name } = await createProject(manager);
  const device = await createDevice(server, member);
  const transferFile = vi.fn(fetchFile);
  const startDownload = () =>
    downloadFile(
      { ...device.services, fileDownloader: { downloadFile: transferFile } },
      downloadRequests.getRegister({ url: `/projects/${id}`, name }, { from: '2027-01-04' }, 'csv'),
      { getHeaders: (forceRefresh) => device.dispatch(getAuthorizationHeaders(forceRefresh)) },
    );
  return { device, transferFile, startDownload };
}

it('refreshes a refused access token and repeats the request', async () => {
  const { device, transferFile, startDownload } = await prepareDownload();
  transferFile.mockImplementationOnce(fetchFileWithoutToken);

  expect(await startDownload()).toBe(true);

  expect(device.countRequests('/auth/refresh')).toBe(1);
  expect(transferFile.mock.lastCall[0]).toMatchObject({
    url: expect.stringMatching(/register\.csv\?from=2027-01-04$/),
    fileName: 'Riverside-Block-A_register_2027-01-04.csv',
    mimeType: 'text/csv',
  });
});

it('fails after one refresh when the new access token is refused too', async () => {
  const { transferFile, startDownload } = await prepareDownload();
  transferFile.mockImplementation(fetchFileWithoutToken);

  await expect(startDownload()).rejects.toMatchObject({ code: 'ACCESS_TOKEN_INVALID' });
  expect(transferFile).toHaveBeenCalledTimes(2);
});

it('signs out a deactivated user', async () => {
  const member = await addMember(server, manager);
  const { device, startDownload } = await prepareDownload(member);
  await manager.patch(`/members/${member.user.id}`, { active: false });

  await expect(startDownload()).rejects.toMatchObject({ code: 'USER_DEACTIVATED' });
  await expect.poll(() => device.select(selectSession).notice?.reason).toBe('deactivated');
});

it('neither refreshes nor signs out on a 401 from a Wi-Fi login page', async () => {
  const { device, transferFile, startDownload } = await prepareDownload();
  transferFile.mockResolvedValue({ outcome: 'refused', status: 401, body: '<html>Log in</html>' });

  await expect(startDownload()).rejects.toMatchObject({ code: 'INVALID_RESPONSE' });
  expect(device.countRequests('/auth/refresh')).toBe(0);
  expect(device.select(selectSession).status).toBe('signedIn');
});
