import { APP_URL } from './environment';
import { JsonClient } from './json-client';
import { simulator } from './simulator';

type UserKey = 'agent' | 'colleague' | 'admin';
type CreatedIds = { id: string; numberId: string | null; userIds: Record<UserKey, string> };

export type OrganisationOptions = {
  hasAdminMfa?: boolean;
  isNumberLinked?: boolean;
  userLanguage?: string;
};
export type TestOrganisation = Awaited<ReturnType<typeof createOrganisation>>;

/** The routes of backend/dev/stack/preview.py, which write to the test database directly. */
export const fixtureClient = new JsonClient(`${APP_URL}/fixtures`);

/** Create an organisation with three users and its own WhatsApp account and number. */
export async function createOrganisation({
  hasAdminMfa = true,
  isNumberLinked = true,
  userLanguage = 'en',
}: OrganisationOptions = {}) {
  const name = 'Brouwer Plumbing';
  const whatsappAccount = await simulator.addAccount({ name, isSubscribed: isNumberLinked });
  const whatsappNumber = await simulator.addNumber(whatsappAccount, { name: 'Service' });

  function buildUser(key: UserKey, userName: string) {
    const email = `${key}@firm-${whatsappAccount.id}.example`;
    const role = key === 'admin' ? key : 'agent';
    return {
      name: userName,
      email,
      role,
      language: userLanguage,
      mfaEnabled: role === 'admin' && hasAdminMfa,
    };
  }

  const agent = buildUser('agent', 'Alex Visser');
  const colleague = buildUser('colleague', 'Bo Mulder');
  const admin = buildUser('admin', 'Chris Brouwer');
  const { id, numberId, userIds } = await fixtureClient.post<CreatedIds>('/organisations', {
    users: { agent, colleague, admin },
    whatsappAccount,
    whatsappNumber: isNumberLinked ? whatsappNumber : null,
  });

  return {
    id,
    name,
    numberId,
    whatsappAccount,
    whatsappNumber,
    agent: { ...agent, id: userIds.agent },
    colleague: { ...colleague, id: userIds.colleague },
    admin: { ...admin, id: userIds.admin },
  };
}
