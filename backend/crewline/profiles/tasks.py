from sqlalchemy import select

from crewline.auth.models import TokenPurpose
from crewline.auth.single_use_tokens import issue_token
from crewline.links.mail import send_link_mail
from crewline.links.urls import LinkKind
from crewline.profiles.passwords import SendPasswordResetJob
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter
from crewline.users.models import User

tasks = TaskRouter()


@tasks.handle_job(SendPasswordResetJob)
async def send_password_reset(context: ServerContext, job: SendPasswordResetJob) -> None:
    async with context.begin_transaction() as session:
        user = await session.scalar(select(User).filter_by(email=job.email, is_active=True))
        if user is None:
            return
        token = issue_token(session, TokenPurpose.PASSWORD_RESET, user_id=user.id)
    await send_link_mail(
        context, LinkKind.PASSWORD_RESET, token, recipient=user.email, language=user.language
    )
