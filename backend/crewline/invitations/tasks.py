from crewline.core.database import get_org_entity
from crewline.invitations.models import Invitation
from crewline.invitations.service import SendInvitationJob, derive_invitation_token
from crewline.links.mail import send_link_mail
from crewline.links.urls import LinkKind
from crewline.organisations.models import Organisation
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

tasks = TaskRouter()


@tasks.handle_job(SendInvitationJob)
async def send_invitation(context: ServerContext, job: SendInvitationJob) -> None:
    async with context.begin_transaction() as session:
        invitation = await get_org_entity(
            session, Invitation, org_id=job.org_id, entity_id=job.invitation_id
        )
        organisation = await session.get_one(Organisation, job.org_id)
    await send_link_mail(
        context,
        LinkKind.INVITATION,
        derive_invitation_token(context.settings, invitation.id),
        recipient=invitation.email,
        language=organisation.default_language,
        organisation=organisation.name,
    )
