"""The stack of `npm run dev`: the server's processes and Expo."""

import sys

from dev.seed.accounts import load_accounts
from dev.settings import API_PORT, PREVIEW_PORT, SIMULATOR_PORT, create_dev_settings
from dev.stack.data import prepare_data
from dev.stack.processes import Service, Supervisor, require_free_ports
from dev.stack.services import (
    EXPO_ENVIRONMENT,
    EXPO_EXECUTABLE,
    EXPO_PROJECT_DIRECTORY,
    list_server_services,
)

# The API listens on every interface so that a phone on the same network can reach it.
API_OPTIONS = ["--host=0.0.0.0", "--reload", "--reload-dir=crewline", "--reload-dir=dev"]
EXPO_SERVICE = Service(
    "Expo",
    [str(EXPO_EXECUTABLE), "start", "--dev-client", f"--port={PREVIEW_PORT}"],
    ports=(PREVIEW_PORT,),
    environment=EXPO_ENVIRONMENT,
    working_directory=EXPO_PROJECT_DIRECTORY,
    is_interactive=True,
)
POSITION_REFRESH_SERVICE = Service(
    "Position refresh", [sys.executable, "-m", "dev.stack.position_refresh"]
)


def format_summary() -> str:
    accounts_file = load_accounts()
    logins = [
        f"  {account.email:<27}{account.role:<7}{account.organisation or '(no organisation)'}"
        for account in accounts_file.accounts.values()
    ]
    lines = [
        "\nCrewline is running. Ctrl-C stops it.",
        f"  App in a browser           http://localhost:{PREVIEW_PORT}",
        f"  Customer simulator, mail   http://127.0.0.1:{SIMULATOR_PORT}",
        f"  API                        http://localhost:{API_PORT}",
        f"\nLogins, all with the password {accounts_file.password}",
        *logins,
        f"\nTwo-factor codes for admins  http://127.0.0.1:{SIMULATOR_PORT}/#authenticator",
    ]
    return "\n".join(lines) + "\n"


def run_development_stack(*, should_reset: bool) -> None:
    if not EXPO_EXECUTABLE.exists():
        sys.exit("The app's packages are missing. Run: npm ci")
    settings = create_dev_settings()
    server_services = list_server_services(settings, api_options=API_OPTIONS)
    require_free_ports([*server_services, EXPO_SERVICE])
    with Supervisor() as supervisor:
        prepare_data(settings, should_reset=should_reset)
        supervisor.start_services([*server_services, POSITION_REFRESH_SERVICE])
        print(format_summary(), flush=True)
        supervisor.start_services([EXPO_SERVICE])
        supervisor.wait_until_stopped()
