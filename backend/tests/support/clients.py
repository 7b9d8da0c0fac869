from datetime import timedelta

import httpx
import time_machine

from crewline.auth.sessions import create_auth_session


def create_client(app, access_token=None, client_address="127.0.0.1"):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app, client=(client_address, 50000)),
        base_url="http://api.test",
        headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
    )


async def create_signed_in_client(app, user):
    """Sign user in. The token is issued in the future, so it outlasts any shift of the clock."""
    context = app.state.context
    with time_machine.travel(timedelta(days=3650)):
        async with context.begin_transaction() as session:
            response = await create_auth_session(session, context.settings, user=user)
    return create_client(app, response.access_token)
