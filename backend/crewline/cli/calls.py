import asyncio
import signal
from contextlib import suppress

import click

from crewline.calls.controller.process import run_controller
from crewline.cli.context import pass_server_context
from crewline.core.logging import configure_logging
from crewline.runtime.context import ServerContext


@click.command()
@pass_server_context
async def run_call_controller(context: ServerContext) -> None:
    """Connect phone calls through Janus, until SIGTERM or SIGINT."""
    if context.providers.connect_call_gateway is None:
        raise click.ClickException("JANUS_URL is not set")
    configure_logging()
    task = asyncio.create_task(run_controller(context, context.providers.connect_call_gateway))
    for stop_signal in (signal.SIGTERM, signal.SIGINT):
        asyncio.get_running_loop().add_signal_handler(stop_signal, task.cancel)
    with suppress(asyncio.CancelledError):
        await task
