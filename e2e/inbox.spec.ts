import type { ListConversationsResponse } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { getConversationRow, navigateBack, openConversation, openFolder } from './support/inbox';
import { signIn } from './support/session';

test.beforeEach(async ({ customer }) => {
  await customer.sendText('Our boiler is leaking');
});

test('acceptance check 3: self-assignment moves a conversation from New to Assigned to me', async ({
  page,
  organisation,
  customer,
}) => {
  await signIn(page, organisation.agent);
  await openConversation(page, customer.name);

  await page.getByRole('button', { name: 'Assign', exact: true }).click();
  await page.getByRole('radio', { name: 'Assign to me' }).click();
  await navigateBack(page);

  await expect(page.getByText('No conversations in this folder')).toBeVisible();
  await openFolder(page, 'Assigned to me');
  await expect(getConversationRow(page, customer.name)).toBeVisible();
});

test('a colleague sees an assignment without refreshing', async ({
  colleaguePage,
  agentApi,
  organisation,
  customer,
}) => {
  await openFolder(colleaguePage, 'Assigned to me');
  await expect(colleaguePage.getByText('No conversations in this folder')).toBeVisible();
  const { items } = await agentApi.get<ListConversationsResponse>('/conversations?folder=new');

  await agentApi.put(`/conversations/${items[0]?.id}/assignee`, {
    assigneeId: organisation.colleague.id,
  });

  await expect(getConversationRow(colleaguePage, customer.name)).toBeVisible();
});
