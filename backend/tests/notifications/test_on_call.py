import pytest

from tests.support.closures import close_organisation
from tests.support.hours import build_shift

EVERYONE = ["admin", "agent", "colleague"]


@pytest.mark.parametrize(
    ("is_open", "has_shift", "expected_users"),
    [(True, True, EVERYONE), (False, True, ["colleague"]), (False, False, EVERYONE)],
)
async def test_unassigned_message_goes_to_those_on_call_outside_opening_hours(
    context,
    organisation,
    deliver_pushes,
    admin_client,
    colleague,
    send_customer_text,
    is_open,
    has_shift,
    expected_users,
):
    if not is_open:
        await close_organisation(context, organisation)
    if has_shift:
        await admin_client.post("/shifts", json=build_shift(colleague))

    await send_customer_text("Hello?")

    assert await deliver_pushes() == expected_users
