from tests.support.api import get_error, post_message


async def test_health_check_succeeds(client):
    assert (await client.get("/health")).status_code == 200


async def test_health_check_fails_without_the_database(client, unavailable_database):
    assert get_error(await client.get("/health")) == (503, "service_unavailable")


async def test_unknown_route_has_the_error_shape(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_validation_error_names_the_field(client):
    response = await client.post("/auth/login", json={"email": "a@firm.example"})

    assert response.json() == {"code": "invalid_request", "detail": "body.password: Field required"}


async def test_nul_character_is_refused(agent_client, conversation_id):
    response = await post_message(agent_client, conversation_id, "a\0b")

    assert get_error(response) == (422, "invalid_request")
