"""The customer's SIP phone. It plays a tone and records what it hears."""

import asyncio
import json
import subprocess
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from string import Template
from tempfile import TemporaryDirectory

from crewline.providers.telephony.pcm import encode_wav, generate_tone
from dev.polling import wait_until
from dev.settings import SIP_PASSWORD
from dev.sip.namespace import NAMESPACE_ADDRESS, NAMESPACE_INTERFACE
from dev.sip.tones import CUSTOMER_FREQUENCY, measure_frequencies
from dev.stack.processes import is_port_open

PHONE_NUMBER = "+31612345678"
PHONE_CONTROL_PORT = 4444
PHONE_SAMPLE_RATE = 8000
# baresip ends a call when its audio file ends.
TONE_SECONDS = 120


class SipPhone:
    def __init__(self, directory: Path, writer: asyncio.StreamWriter) -> None:
        self.events: list[dict[str, str]] = []
        self._directory = directory
        self._writer = writer

    def send_command(self, command: str, parameters: str = "") -> None:
        payload = json.dumps({"command": command, "params": parameters})
        self._writer.write(f"{len(payload)}:{payload},".encode())

    def dial_number(self, phone_e164: str) -> None:
        self.send_command("dial", f"sip:{phone_e164}@{NAMESPACE_ADDRESS}")

    def clear_history(self) -> None:
        self.events.clear()
        for path in self._directory.glob("dump-*.wav"):
            path.unlink()

    def measure_heard_frequencies(self) -> list[float]:
        paths = sorted(self._directory.glob("dump-*-dec.wav"))
        return measure_frequencies(paths[-1].read_bytes(), PHONE_SAMPLE_RATE) if paths else []

    async def read_events(self, reader: asyncio.StreamReader) -> None:
        """Collect baresip's events, which are netstrings of JSON."""
        while True:
            length = int((await reader.readuntil(b":"))[:-1])
            message = json.loads((await reader.readexactly(length + 1))[:-1])
            if message.pop("event", False):
                self.events.append({key: str(value) for key, value in message.items()})


@asynccontextmanager
async def start_sip_phone() -> AsyncIterator[SipPhone]:
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        _write_configuration(directory)
        process = await asyncio.create_subprocess_exec(
            "baresip",
            "-4",
            "-f",
            directory,
            stdin=subprocess.DEVNULL,
            stdout=subprocess.DEVNULL,
            stderr=subprocess.DEVNULL,
        )
        try:
            await wait_until(lambda: is_port_open(PHONE_CONTROL_PORT))
            reader, writer = await asyncio.open_connection("127.0.0.1", PHONE_CONTROL_PORT)
            phone = SipPhone(directory, writer)
            reader_task = asyncio.create_task(phone.read_events(reader))
            yield phone
            reader_task.cancel()
            writer.close()
        finally:
            process.kill()
            await process.wait()


def _write_configuration(directory: Path) -> None:
    template = Template((Path(__file__).parent / "baresip.conf").read_text())
    (directory / "config").write_text(
        template.substitute(
            ADDRESS=NAMESPACE_ADDRESS,
            CONTROL_PORT=PHONE_CONTROL_PORT,
            DIRECTORY=directory,
            INTERFACE=NAMESPACE_INTERFACE,
        )
    )
    (directory / "accounts").write_text(
        f"<sip:{PHONE_NUMBER}@{NAMESPACE_ADDRESS}>;auth_pass={SIP_PASSWORD}\n"
    )
    (directory / "tone.wav").write_bytes(
        encode_wav(generate_tone(CUSTOMER_FREQUENCY, 1) * TONE_SECONDS)
    )
