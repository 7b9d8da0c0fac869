import click
from pydantic import ValidationError
from sqlalchemy import select

from crewline.cli.context import pass_server_context
from crewline.invitations.schemas import InvitationRequest
from crewline.invitations.service import build_invitation_url, create_invitation
from crewline.mfa.setup import reset_totp
from crewline.organisations import service as organisation_service
from crewline.organisations.schemas import OrganisationRequest
from crewline.runtime.context import ServerContext
from crewline.users.models import User, UserRole


@click.command()
@click.option("--name", required=True, help="The firm's name.")
@click.option("--admin-email", required=True, help="The address of the first admin.")
@click.option("--timezone", required=True, help="An IANA name, such as Europe/Amsterdam.")
@click.option("--language", default="en", show_default=True, help="An ISO 639 code.")
@pass_server_context
async def create_organisation(
    context: ServerContext, /, name: str, admin_email: str, timezone: str, language: str
) -> None:
    """Create an organisation and invite its first admin."""
    try:
        request = OrganisationRequest(name=name, default_language=language, timezone=timezone)
        invitation_request = InvitationRequest(email=admin_email, role=UserRole.ADMIN)
    except ValidationError as error:
        problems = [f"{item['loc'][0]}={item['input']!r}: {item['msg']}" for item in error.errors()]
        raise click.UsageError("; ".join(problems)) from None

    async with context.begin_transaction() as session:
        organisation = await organisation_service.create_organisation(session, request)
        invitation = await create_invitation(
            session, context.settings, invitation_request, org_id=organisation.id, inviter_id=None
        )
    click.echo(f"Created organisation id={organisation.id}")
    click.echo(f"Invitation for {invitation.email}, valid until {invitation.expires_at:%Y-%m-%d}:")
    click.echo(build_invitation_url(context.settings, invitation))


@click.command()
@click.argument("email")
@pass_server_context
async def reset_mfa(context: ServerContext, /, email: str) -> None:
    """Remove the authenticator and recovery codes of EMAIL, and end its sessions."""
    async with context.begin_transaction() as session:
        user = await session.scalar(select(User).filter_by(email=email.strip().lower()))
        if user is None:
            raise click.ClickException(f"no user has email={email}")
        await reset_totp(session, user)
    click.echo(f"Reset two-factor authentication of {user.email}")
