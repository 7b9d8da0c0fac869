import asyncio
import os
import shutil
import sys
from pathlib import Path
from string import Template

from crewline.core.settings import Settings
from dev.settings import BACKEND_DIRECTORY, SIP_DOMAIN, SIP_PASSWORD, build_environment_variables
from dev.sip.namespace import NAMESPACE_ADDRESS, NAMESPACE_INTERFACE
from dev.stack.processes import Service

JANUS_PORT = 8188
SIP_PORT = 5060
JANUS_API_SECRET = "development-janus-secret"
JANUS_TEMPLATE_DIRECTORY = BACKEND_DIRECTORY.parent / "deploy" / "janus"
JANUS_MODULES = ("plugins/libjanus_sip.so", "transports/libjanus_websockets.so")
MISSING_PACKAGES_MESSAGE = (
    "Real calls need Linux with the packages janus, kamailio and baresip-core."
)


def has_sip_programs() -> bool:
    search_path = f"{os.environ['PATH']}:/usr/sbin"
    return all(shutil.which(name, path=search_path) for name in ("janus", "kamailio", "baresip"))


def configure_sip_services(directory: Path) -> list[Service]:
    """Write Janus's configuration to directory, and return it and the carrier."""
    if SIP_DOMAIN != NAMESPACE_ADDRESS:
        sys.exit("Start this command with: python -m dev.sip.namespace")
    if not has_sip_programs():
        sys.exit(MISSING_PACKAGES_MESSAGE)
    _write_janus_configuration(directory)
    carrier_options = ["-f", str(Path(__file__).parent / "kamailio.cfg"), "-Y", str(directory)]
    for address in (f"udp:{NAMESPACE_ADDRESS}", f"tcp:{NAMESPACE_ADDRESS}", "tcp:127.0.0.1"):
        carrier_options += ["-l", f"{address}:{SIP_PORT}"]
    return [
        Service("Janus", ["janus", f"--configs-folder={directory}"], (JANUS_PORT,)),
        Service(
            "Kamailio",
            ["kamailio", "-DD", *carrier_options],
            (SIP_PORT,),
            {"SIP_PASSWORD": SIP_PASSWORD},
        ),
    ]


async def start_controller_process(settings: Settings) -> asyncio.subprocess.Process:
    """Start the production controller on the database of settings."""
    variables = {"JANUS_URL": f"ws://127.0.0.1:{JANUS_PORT}", "JANUS_API_SECRET": JANUS_API_SECRET}
    return await asyncio.create_subprocess_exec(
        Path(sys.executable).parent / "crewline",
        "run-call-controller",
        env=build_environment_variables(settings) | variables,
        stdout=sys.stderr,
    )


def _write_janus_configuration(directory: Path) -> None:
    variables = {
        "JANUS_ADDRESS": NAMESPACE_ADDRESS,
        "JANUS_API_SECRET": JANUS_API_SECRET,
        "JANUS_DIRECTORY": directory,
        "JANUS_INTERFACE": NAMESPACE_INTERFACE,
    }
    for path in JANUS_TEMPLATE_DIRECTORY.glob("*.jcfg"):
        (directory / path.name).write_text(Template(path.read_text()).substitute(variables))
    for module in JANUS_MODULES:
        (directory / module).parent.mkdir()
        (directory / module).symlink_to(next(Path("/usr/lib").glob(f"*/janus/{module}")))
