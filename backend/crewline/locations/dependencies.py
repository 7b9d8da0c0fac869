from typing import Annotated

from fastapi import Depends

from crewline.auth.dependencies import RequestUser
from crewline.auth.identity import Member
from crewline.features.models import FeatureKey
from crewline.features.service import require_feature
from crewline.runtime.dependencies import DatabaseSession


async def get_team_map_user(session: DatabaseSession, user: RequestUser) -> Member:
    await require_feature(session, FeatureKey.TEAM_MAP, org_id=user.org_id)
    return user


TeamMapUser = Annotated[Member, Depends(get_team_map_user)]
