"""Colleagues who share their location around Venlo, and addresses that the map can resolve."""

from datetime import timedelta
from typing import NamedTuple
from uuid import NAMESPACE_OID, UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.addresses.geonames import parse_geonames
from crewline.addresses.models import PostalCode
from crewline.auth.models import AuthSession
from crewline.core.clock import get_current_time
from crewline.core.geography import GeoPoint
from crewline.core.secrets import generate_token, hash_token
from crewline.positions.models import LocationShare, Position, SharingMode
from crewline.users.models import User
from dev.seed.context import DATA_DIRECTORY, SeedContext


class SimulatedPhone(NamedTuple):
    user_key: str
    lat: float
    lng: float
    position_age: timedelta

    @property
    def auth_session_id(self) -> UUID:
        return uuid5(NAMESPACE_OID, f"simulated-phone:{self.user_key}")


SIMULATED_PHONES = [
    SimulatedPhone("joris", 51.3655, 6.1525, timedelta()),
    SimulatedPhone("jolanta", 51.3935, 6.1745, timedelta(minutes=3)),
    SimulatedPhone("daan", 51.3885, 6.1115, timedelta(minutes=42)),
]


async def seed_locations(context: SeedContext) -> None:
    for phone in SIMULATED_PHONES:
        user_id = context.users[phone.user_key].id
        auth_session = AuthSession(
            id=phone.auth_session_id,
            user_id=user_id,
            device_name="Work phone",
            refresh_token_hash=hash_token(generate_token()),
            refreshed_at=context.now,
        )
        context.session.add(auth_session)
        await context.session.flush()
        context.session.add(
            LocationShare(user_id=user_id, auth_session_id=auth_session.id, mode=SharingMode.ALWAYS)
        )
    await refresh_seeded_positions(context.session)


async def refresh_seeded_positions(session: AsyncSession) -> None:
    """Store a position for each simulated phone whose user has not changed the mode."""
    now = get_current_time()
    phones_by_session_id = {phone.auth_session_id: phone for phone in SIMULATED_PHONES}
    rows = await session.execute(
        select(AuthSession, User.org_id)
        .join_from(LocationShare, AuthSession)
        .join(User, User.id == LocationShare.user_id)
        .where(AuthSession.id.in_(phones_by_session_id))
    )
    for auth_session, org_id in rows:
        phone = phones_by_session_id[auth_session.id]
        auth_session.refreshed_at = now
        position = Position(
            user_id=auth_session.user_id,
            org_id=org_id,
            auth_session_id=auth_session.id,
            lat=phone.lat,
            lng=phone.lng,
            updated_at=now - phone.position_age,
        )
        await session.merge(position)


async def seed_addresses(context: SeedContext) -> None:
    lines = (DATA_DIRECTORY / "postal-codes.tsv").read_text(encoding="utf-8").splitlines()
    context.session.add_all(PostalCode(**row._asdict()) for row in parse_geonames(lines).rows)
    contact = context.conversations["Katrin Hoffmann"].contact
    contact.address = "Lindenweg 12, 41334 Kaldenkirchen"
    contact.point = GeoPoint(lat=51.3215, lng=6.1985)
