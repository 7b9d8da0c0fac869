from uuid import UUID, uuid4

import pytest

from crewline.conversations.models import ConversationStatus, Follow, Mention
from crewline.core.clock import get_current_time
from tests.support.api import get_error, get_json, list_conversation_ids, list_messages
from tests.support.factories import create_conversation, create_number, save_entity

INBOX_FOLDERS = ["new", "assignedToMe", "assigned", "following", "mentions", "closed"]


async def list_non_empty_folders(client):
    return [name for name in INBOX_FOLDERS if await list_conversation_ids(client, name)]


@pytest.mark.parametrize(
    ("status", "assignee_name", "expected_folders"),
    [
        (ConversationStatus.NEW, None, ["new"]),
        (ConversationStatus.OPEN, None, ["new"]),
        (ConversationStatus.OPEN, "agent", ["assignedToMe", "assigned"]),
        (ConversationStatus.OPEN, "colleague", ["assigned"]),
        (ConversationStatus.CLOSED, None, ["closed"]),
        (ConversationStatus.CLOSED, "agent", ["closed"]),
    ],
)
async def test_status_and_assignee_select_the_folders(
    context,
    business_number,
    agent,
    colleague,
    agent_client,
    status,
    assignee_name,
    expected_folders,
):
    assignee_id = {"agent": agent.id, "colleague": colleague.id}.get(assignee_name)
    await create_conversation(context, business_number, status=status, assignee_id=assignee_id)

    assert await list_non_empty_folders(agent_client) == expected_folders


async def test_following_lists_only_the_own_follows(
    context, business_number, agent, colleague, agent_client
):
    followed, other = [await create_conversation(context, business_number) for _ in range(2)]
    await save_entity(context, Follow(user_id=agent.id, conversation_id=followed.id))
    await save_entity(context, Follow(user_id=colleague.id, conversation_id=other.id))

    assert await list_conversation_ids(agent_client, "following") == [str(followed.id)]


@pytest.mark.parametrize(("is_read", "expected_count"), [(False, 1), (True, 0)])
async def test_mentions_lists_only_unread_mentions(
    context, agent, agent_client, conversation_id, is_read, expected_count
):
    [message] = await list_messages(agent_client, conversation_id)
    mention = Mention(
        message_id=UUID(message["id"]),
        user_id=agent.id,
        conversation_id=UUID(conversation_id),
        read_at=get_current_time() if is_read else None,
    )
    await save_entity(context, mention)

    assert len(await list_conversation_ids(agent_client, "mentions")) == expected_count


async def test_latest_activity_is_listed_first(context, business_number, agent_client):
    older, newer = [await create_conversation(context, business_number) for _ in range(2)]

    assert await list_conversation_ids(agent_client) == [str(newer.id), str(older.id)]


async def test_paging_returns_each_row_once_when_timestamps_are_equal(
    context, business_number, agent_client
):
    now = get_current_time()
    conversations = [
        await create_conversation(context, business_number, last_activity_at=now) for _ in range(35)
    ]

    listed_ids = await list_conversation_ids(agent_client)

    assert listed_ids == sorted((str(item.id) for item in conversations), reverse=True)


async def test_number_filter_excludes_other_numbers(context, business_number, agent_client):
    other_number = await create_number(context, org_id=business_number.org_id)
    expected = await create_conversation(context, business_number)
    await create_conversation(context, other_number)

    listed_ids = await list_conversation_ids(agent_client, numberId=str(business_number.id))

    assert listed_ids == [str(expected.id)]


async def test_label_filter_excludes_other_labels(context, business_number, agent_client):
    label_id = uuid4()
    expected = await create_conversation(context, business_number, label_ids=[uuid4(), label_id])
    await create_conversation(context, business_number, label_ids=[uuid4()])

    assert await list_conversation_ids(agent_client, labelId=str(label_id)) == [str(expected.id)]


async def test_listed_row_equals_the_fetched_conversation(agent_client, conversation_id):
    page = await get_json(agent_client, "/conversations", folder="new")

    assert page["items"] == [await get_json(agent_client, f"/conversations/{conversation_id}")]


async def test_other_organisation_sees_an_empty_inbox(other_org_client, conversation_id):
    assert await list_non_empty_folders(other_org_client) == []


async def test_counts_cover_each_open_folder(context, business_number, agent, agent_client):
    await create_conversation(context, business_number, assignee_id=agent.id)

    counts = await get_json(agent_client, "/conversations/counts")

    assert counts == {"new": 0, "assignedToMe": 1, "assigned": 1, "following": 0, "mentions": 0}


async def test_count_stops_at_100(context, business_number, agent_client):
    for _ in range(101):
        await create_conversation(context, business_number)

    assert (await get_json(agent_client, "/conversations/counts"))["new"] == 100


async def test_invalid_cursor_is_refused(agent_client):
    response = await agent_client.get("/conversations?folder=new&cursor=invalid")

    assert get_error(response) == (422, "invalid_request")
