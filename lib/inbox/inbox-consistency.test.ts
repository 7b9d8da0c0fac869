import fc from 'fast-check';

import { publishEvent } from '@/lib/realtime/events';
import { startSession } from '@/lib/session/session-store';
import { FakeInbox } from '@/test/fake-inbox';
import { fakeServer } from '@/test/fake-server';
import { flushPromises } from '@/test/flush-promises';
import { buildConversation, buildTimestamp } from '@/test/inbox-factories';
import { buildSession } from '@/test/session-factories';

import { INBOX_FOLDERS } from './folders';
import { findList, getInboxSnapshot, selectListConversations } from './inbox-state';
import { useInboxStore } from './inbox-store';
import { loadNextListPage, refreshList } from './list-loading';

const USER_IDS = ['user-sanne', 'user-joris'];

const fieldsArbitrary = fc.record({
  status: fc.constantFrom('new', 'open', 'closed'),
  assigneeId: fc.constantFrom(null, ...USER_IDS),
  followerIds: fc.subarray(USER_IDS),
  unreadMentionUserIds: fc.subarray(USER_IDS),
  labelIds: fc.subarray(['label-fault']),
});

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'change',
    'change',
    'deliverEvent',
    'refresh',
    'loadNextPage',
    'deliverResponse',
    'restart',
  ),
  index: fc.nat(),
  fields: fieldsArbitrary,
  hasActivity: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  initialFields: fc.array(fieldsArbitrary, { minLength: 6, maxLength: 14 }),
  filter: fc.constantFrom({}, { numberId: 'number-0' }, { labelId: 'label-fault' }),
  otherFolder: fc.constantFrom(...INBOX_FOLDERS),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
});

const getList = (query) => findList(useInboxStore.getState(), query);

/** Run `steps` with events that arrive late but in order, and responses that arrive in any order. */
async function runSteps(inbox, queries, steps) {
  const pendingEvents = [];
  const pendingResponses = [];
  let isDelayingResponses = true;
  fakeServer.setResponse('GET /conversations', ({ query }) => {
    const page = inbox.listConversations(query);
    return isDelayingResponses
      ? new Promise((resolve) => pendingResponses.push(() => resolve(page)))
      : page;
  });

  for (const [stepIndex, { type, index, fields, hasActivity }] of steps.entries()) {
    if (type === 'change') {
      const { id } = inbox.conversations[index % inbox.conversations.length];
      const activity = hasActivity && { lastActivityAt: buildTimestamp(100 + stepIndex) };
      const data = inbox.updateConversation(id, { ...fields, ...activity });
      pendingEvents.push({ id: stepIndex, type: 'conversation.updated', data });
    }
    if (type === 'deliverEvent') pendingEvents.splice(0, 1).forEach(publishEvent);
    if (type === 'refresh') void refreshList(queries[index % queries.length]);
    if (type === 'loadNextPage') void loadNextListPage(queries[index % queries.length]);
    if (type === 'deliverResponse')
      pendingResponses.splice(index % pendingResponses.length, 1)[0]?.();
    if (type === 'restart') {
      useInboxStore.setState(getInboxSnapshot);
      pendingResponses.length = 0;
    }
    await flushPromises();
  }

  pendingEvents.forEach(publishEvent);
  isDelayingResponses = false;
  pendingResponses.forEach((deliverResponse) => deliverResponse());
  await flushPromises();
}

test.each(INBOX_FOLDERS)('cached state plus events equals a fresh fetch of %s', async (folder) => {
  startSession(buildSession());

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ initialFields, filter, otherFolder, steps }) => {
      useInboxStore.setState(useInboxStore.getInitialState());
      fakeServer.reset();
      const conversations = initialFields.map((fields, index) =>
        buildConversation({
          ...fields,
          id: `conversation-${index}`,
          numberId: `number-${index % 2}`,
          lastActivityAt: buildTimestamp(index % 5),
        }),
      );
      const inbox = new FakeInbox({ conversations, pageSize: 2 });
      const query = { folder, ...filter };
      await refreshList(query);

      await runSteps(inbox, [query, { folder: otherFolder }], steps);

      const expectedRows = new FakeInbox({ conversations: inbox.conversations }).listConversations(
        query,
      ).items;
      const rows = selectListConversations(useInboxStore.getState(), getList(query));
      const isComplete = getList(query).range.oldestSortKey === null;
      expect(rows).toEqual(isComplete ? expectedRows : expectedRows.slice(0, rows.length));
    }),
    { seed: 2, numRuns: 60 },
  );
});
