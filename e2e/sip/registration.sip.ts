import { expect, getSipAccount, test } from './fixtures';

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
