import { createOrganisation } from '../support/organisation';
import { createApiClient } from '../support/session';
import { expect, expectTwoWayAudio, getSipAccount, signInWithRealWebRtc, test } from './fixtures';

const CASES = [
  {
    title: 'a wrong password is reported',
    changes: { password: 'wrong' },
    expected: { errorCode: 'credentials_rejected' },
  },
  {
    title: 'a closed port is reported',
    changes: { password: 'unused', proxy: '10.77.0.1:5999' },
    expected: { errorCode: 'carrier_unreachable' },
  },
  {
    title: 'an account registers over TCP',
    changes: { transport: 'tcp' },
    expected: { status: 'registered', transport: 'tcp' },
  },
];

for (const { title, changes, expected } of CASES) {
  test(title, async ({ adminApi, organisation: { numberId }, phone: _ }) => {
    const account = await getSipAccount(adminApi, numberId);

    await adminApi.put(`/numbers/${numberId}/sip-account`, {
      domain: account?.domain,
      username: account?.username,
      ...changes,
    });

    await expect
      .poll(() => getSipAccount(adminApi, numberId), { timeout: 45_000 })
      .toMatchObject(expected);
  });
}

test('a call continues while another firm changes its account', async ({
  page,
  phone,
  organisation,
}) => {
  const { admin, numberId } = await createOrganisation();
  const otherApi = await createApiClient(admin);
  const account = await getSipAccount(otherApi, numberId);
  await signInWithRealWebRtc(page, organisation.agent);
  await phone.callBusiness();
  await page.getByRole('button', { name: 'Answer', exact: true }).click();

  for (const transport of ['tcp', 'udp', 'tcp', 'udp']) {
    await otherApi.put(`/numbers/${numberId}/sip-account`, {
      domain: account?.domain,
      username: account?.username,
      transport,
    });
    await expect
      .poll(() => getSipAccount(otherApi, numberId))
      .toMatchObject({ status: 'registered' });
  }

  await expectTwoWayAudio(page, phone);
});
