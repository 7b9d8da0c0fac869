import click

from crewline.cli import accounts, calls, postal_codes


@click.group()
def cli() -> None:
    """Operator tasks. They read the same environment variables as the server."""


cli.add_command(accounts.create_organisation)
cli.add_command(accounts.reset_mfa)
cli.add_command(calls.run_call_controller)
cli.add_command(postal_codes.import_postal_codes)
