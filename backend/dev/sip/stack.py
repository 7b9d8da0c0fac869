"""The Playwright stack with Janus and a carrier in place of the fake gateway."""

from pathlib import Path
from tempfile import TemporaryDirectory

from crewline.providers.telephony.pcm import encode_wav, generate_tone
from dev.settings import BACKEND_DIRECTORY, CARRIER_PORT
from dev.sip.services import configure_sip_services
from dev.sip.tones import AGENT_FREQUENCY
from dev.stack.e2e import run_test_stack
from dev.stack.processes import Service, Supervisor
from dev.stack.services import UVICORN

CONTROL_SERVICE = Service(
    "SIP phone and call controller",
    [*UVICORN, f"--port={CARRIER_PORT}", "dev.sip.control_app:app"],
    (CARRIER_PORT,),
)

MICROPHONE_PATH = BACKEND_DIRECTORY / ".data" / "microphone.wav"


def main() -> None:
    MICROPHONE_PATH.parent.mkdir(exist_ok=True)
    MICROPHONE_PATH.write_bytes(encode_wav(generate_tone(AGENT_FREQUENCY, 10)))
    with TemporaryDirectory() as directory, Supervisor() as supervisor:
        supervisor.start_services(configure_sip_services(Path(directory)))
        run_test_stack(CONTROL_SERVICE)


if __name__ == "__main__":
    main()
