import asyncio

import pytest

from tests.support.accounts import is_signed_in, post_login
from tests.support.api import (
    assign_conversation,
    get_error,
    list_conversation_ids,
    list_items,
    set_conversation_status,
)
from tests.support.clients import create_signed_in_client
from tests.support.factories import create_user
from tests.support.hours import build_shift


async def update_member(client, user, **fields):
    return await client.patch(f"/users/{user.id}", json=fields)


async def test_promoted_agent_must_set_up_totp(admin_client, agent_client, agent):
    await update_member(admin_client, agent, role="admin")

    assert get_error(await agent_client.get("/users")) == (403, "mfa_setup_required")


@pytest.mark.parametrize(
    ("fields", "close_code"), [({"role": "admin"}, 4403), ({"isActive": False}, 4401)]
)
async def test_change_closes_open_sockets(
    admin_client, agent_client, agent, open_socket, fields, close_code
):
    socket = await open_socket(agent_client)
    await socket.receive_frame("sync.ready")

    await update_member(admin_client, agent, **fields)

    assert await socket.wait_for_close_code() == close_code


async def test_reactivation_requires_a_new_sign_in(client, admin_client, user, user_client):
    await update_member(admin_client, user, isActive=False)

    await update_member(admin_client, user, isActive=True)

    assert not await is_signed_in(user_client)
    assert (await post_login(client)).is_success


async def test_deactivation_returns_conversations_to_new(admin_client, agent, conversation_id):
    await assign_conversation(admin_client, conversation_id, agent)

    await update_member(admin_client, agent, isActive=False)

    assert await list_conversation_ids(admin_client, "new") == [conversation_id]


async def test_closed_conversation_of_a_deactivated_user_reopens_in_new(
    admin_client, agent, conversation_id, send_customer_text, run_jobs
):
    await assign_conversation(admin_client, conversation_id, agent)
    await set_conversation_status(admin_client, conversation_id, "closed")
    await update_member(admin_client, agent, isActive=False)
    await run_jobs()

    await send_customer_text("It leaks again")

    assert await list_conversation_ids(admin_client, "new") == [conversation_id]


async def test_deactivation_deletes_shifts(admin_client, agent):
    await admin_client.post("/shifts", json=build_shift(agent))

    await update_member(admin_client, agent, isActive=False)

    assert await list_items(admin_client, "/shifts") == []


async def test_deactivated_user_keeps_their_name(admin_client, agent):
    await update_member(admin_client, agent, isActive=False)

    assert agent.name in [user["name"] for user in await list_items(admin_client, "/users")]


@pytest.mark.parametrize("fields", [{"role": "agent"}, {"isActive": False}])
async def test_last_admin_cannot_be_removed(admin_client, admin, fields):
    assert get_error(await update_member(admin_client, admin, **fields)) == (409, "last_admin")


async def test_concurrent_demotions_leave_one_admin(app, context, admin_client, admin):
    other_admin = await create_user(context, org_id=admin.org_id, role="admin")
    other_client = await create_signed_in_client(app, other_admin)

    await asyncio.gather(
        update_member(admin_client, other_admin, role="agent"),
        update_member(other_client, admin, role="agent"),
    )

    roles = [user["role"] for user in await list_items(admin_client, "/users")]
    assert sorted(roles) == ["admin", "agent"]
