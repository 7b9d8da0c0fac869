import asyncio

import pytest
from click.testing import CliRunner

from crewline.cli.main import cli


@pytest.fixture
def run_command(context, monkeypatch):
    monkeypatch.setattr("crewline.cli.context.load_settings", lambda: context.settings)
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, arguments)
