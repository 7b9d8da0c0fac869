from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.runtime.context import ServerContext


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


async def begin_request_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.begin_transaction() as session:
        yield session


RequestContext = Annotated[ServerContext, Depends(get_context)]
# scope="function" commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
