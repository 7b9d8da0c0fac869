from tests.support.api import list_conversation_ids


async def test_following_twice_lists_the_conversation_once(agent_client, conversation_id):
    for _ in range(2):
        (await agent_client.put(f"/conversations/{conversation_id}/follow")).raise_for_status()

    assert await list_conversation_ids(agent_client, "following") == [conversation_id]


async def test_unfollowing_affects_only_that_user(agent_client, colleague_client, conversation_id):
    for client in (agent_client, colleague_client):
        await client.put(f"/conversations/{conversation_id}/follow")

    await agent_client.delete(f"/conversations/{conversation_id}/follow")

    assert await list_conversation_ids(agent_client, "following") == []
    assert await list_conversation_ids(colleague_client, "following") == [conversation_id]
