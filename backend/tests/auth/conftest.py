import pytest

from crewline.auth.passwords import hash_password
from tests.support.accounts import EMAIL, PASSWORD, post_login
from tests.support.factories import create_user


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password(PASSWORD)


@pytest.fixture
async def user(context, organisation, password_hash):
    return await create_user(
        context, org_id=organisation.id, email=EMAIL, password_hash=password_hash
    )


@pytest.fixture
async def tokens(client, user):
    return (await post_login(client)).json()
