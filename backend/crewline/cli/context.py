import asyncio
from collections.abc import Awaitable, Callable
from functools import wraps
from typing import Concatenate, ParamSpec

from crewline.core.settings import load_settings
from crewline.domains import load_metadata
from crewline.providers.registry import create_providers
from crewline.runtime.context import ServerContext

Parameters = ParamSpec("Parameters")


def pass_server_context(
    function: Callable[Concatenate[ServerContext, Parameters], Awaitable[None]],
) -> Callable[Parameters, None]:
    """Adapt an async function, whose first parameter is the context, to a click callback."""

    async def run_with_context(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        load_metadata()
        settings = load_settings()
        context = ServerContext(settings, create_providers(settings))
        try:
            await function(context, *args, **kwargs)
        finally:
            await context.close()

    @wraps(function)
    def run_command(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        asyncio.run(run_with_context(*args, **kwargs))

    return run_command
