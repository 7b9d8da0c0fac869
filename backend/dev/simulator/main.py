"""The running simulator: `uvicorn --factory dev.simulator.main:create_app`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import httpx
from aiosmtpd.smtp import SMTP
from fastapi import FastAPI
from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.simulator.app import create_simulator
from dev.simulator.mail import MailHandler
from dev.simulator.persistence import load_state, save_state
from dev.simulator.simulator import Simulator

POLL_INTERVAL_SECONDS = 0.1
SAVE_INTERVAL_SECONDS = 30
WEBHOOK_TIMEOUT_SECONDS = 20


class SimulatorSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SIMULATOR_")

    api_url: str
    app_secret: str
    smtp_port: int
    state_path: Path


async def poll_due_work(simulator: Simulator) -> None:
    while True:
        await simulator.run_due_work()
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def save_state_periodically(simulator: Simulator, path: Path) -> None:
    """Save at each interval and once more on cancellation."""
    while True:
        try:
            await asyncio.sleep(SAVE_INTERVAL_SECONDS)
        finally:
            save_state(simulator.state, path)


def create_app() -> FastAPI:
    settings = SimulatorSettings()

    @asynccontextmanager
    async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
        simulator = app.state.simulator
        smtp_server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(MailHandler(simulator.state), hostname="localhost"),
            "127.0.0.1",
            settings.smtp_port,
        )
        async with smtp_server, asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(poll_due_work(simulator)),
                task_group.create_task(save_state_periodically(simulator, settings.state_path)),
            ]
            yield
            for task in tasks:
                task.cancel()

    # A proxy from the environment must not receive the loopback webhooks.
    webhook_client = httpx.AsyncClient(
        base_url=settings.api_url, timeout=WEBHOOK_TIMEOUT_SECONDS, trust_env=False
    )
    return create_simulator(
        app_secret=settings.app_secret,
        webhook_client=webhook_client,
        state=load_state(settings.state_path),
        lifespan=run_background_services,
    )
