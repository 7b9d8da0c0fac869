async def register_number(graph_client, number, pin):
    body = {"messaging_product": "whatsapp", "pin": pin}
    return await graph_client.post(f"/{number.id}/register", json=body)


async def test_account_lists_only_its_own_numbers(simulator, graph_client, account, number):
    simulator.add_number(simulator.add_account())

    response = await graph_client.get(f"/{account.id}/phone_numbers")

    assert [item["id"] for item in response.json()["data"]] == [number.id]


async def test_token_cannot_read_another_accounts_number(simulator, graph_client):
    other_number = simulator.add_number(simulator.add_account())

    response = await graph_client.get(f"/{other_number.id}")

    assert response.json()["error"]["error_subcode"] == 33


async def test_registration_connects_the_number(simulator, graph_client, account):
    number = simulator.add_number(account, is_registered=False)

    await register_number(graph_client, number, "123456")

    assert (await graph_client.get(f"/{number.id}")).json()["status"] == "CONNECTED"


async def test_registration_requires_the_existing_pin(simulator, graph_client, account):
    number = simulator.add_number(account, is_registered=False, pin="123456")

    response = await register_number(graph_client, number, "654321")

    assert response.json()["error"]["code"] == 133005


async def test_unregistered_number_cannot_send(number, post_message):
    number.is_registered = False

    assert (await post_message()).json()["error"]["code"] == 133010
