"""Runs a group of processes that start and stop together."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

POLL_INTERVAL_SECONDS = 0.1
SHUTDOWN_TIMEOUT_SECONDS = 5
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


@dataclass(frozen=True)
class Service:
    name: str
    command: list[str]
    # The service is ready when all of these accept connections.
    ports: tuple[int, ...] = ()
    environment: dict[str, str] = field(default_factory=dict)
    working_directory: Path | None = None
    is_interactive: bool = False


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def require_free_ports(services: Iterable[Service]) -> None:
    for service in services:
        for port in service.ports:
            try:
                socket.create_server(("127.0.0.1", port)).close()
            except OSError:
                sys.exit(f"Port {port} ({service.name}) is in use. Stop the process that uses it.")


class Supervisor:
    """A context manager that terminates its processes on exit, also after a stop signal."""

    def __init__(self) -> None:
        self._processes: dict[str, subprocess.Popen[bytes]] = {}

    def __enter__(self) -> Self:
        for stop_signal in STOP_SIGNALS:
            signal.signal(stop_signal, lambda *_: sys.exit(0))
        return self

    def __exit__(self, *exception_info: object) -> None:
        # npm forwards the signal that the terminal already sent, which must not abort the cleanup.
        for stop_signal in STOP_SIGNALS:
            signal.signal(stop_signal, signal.SIG_IGN)
        for process in self._processes.values():
            process.terminate()
        for process in self._processes.values():
            try:
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()

    def start_services(self, services: list[Service]) -> None:
        """Start `services` concurrently and wait until all are ready."""
        for service in services:
            self._processes[service.name] = subprocess.Popen(
                service.command,
                cwd=service.working_directory,
                env=os.environ | service.environment,
                stdin=None if service.is_interactive else subprocess.DEVNULL,
                # Otherwise Ctrl-C signals the process twice: from the terminal and from __exit__.
                start_new_session=not service.is_interactive,
            )
        while not all(is_port_open(port) for service in services for port in service.ports):
            self._poll_processes()

    def wait_until_stopped(self) -> None:
        while True:
            self._poll_processes()

    def _poll_processes(self) -> None:
        """Wait for one interval, then exit if any process has ended."""
        time.sleep(POLL_INTERVAL_SECONDS)
        for name, process in self._processes.items():
            exit_code = process.poll()
            if exit_code is not None:
                sys.exit(f"{name} exited with code {exit_code}." if exit_code else 0)
