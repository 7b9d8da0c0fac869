import time

import pytest


@pytest.fixture
def create_template(graph_client, account):
    async def create_template(text="Thanks for calling.", examples=(), extra_components=()):
        body = {"type": "BODY", "text": text, "example": {"body_text": [list(examples)]}}
        fields = {"name": "visit", "language": "en", "category": "UTILITY"}
        response = await graph_client.post(
            f"/{account.id}/message_templates",
            json=fields | {"components": [*extra_components, body]},
        )
        return response.json()

    return create_template


@pytest.fixture
def template(simulator, account):
    components = [{"type": "BODY", "text": "Hello {{name}}, see you soon."}]
    return simulator.add_template(account, name="greeting", components=components)


@pytest.fixture
def send_template(template, post_message):
    async def send_template(*parameters):
        components = [{"type": "body", "parameters": list(parameters)}]
        content = {"name": template.name, "language": {"code": "en"}, "components": components}
        return (await post_message("template", content)).json()

    return send_template


def build_parameter(text="Anna"):
    return {"type": "text", "parameter_name": "name", "text": text}


async def test_new_template_is_approved_after_the_review_delay(
    simulator, endpoint, create_template, time_machine
):
    await create_template()
    time_machine.move_to(time.time() + 10)

    await simulator.run_due_work()

    assert [value["event"] for value in endpoint.list_values()] == ["APPROVED"]


@pytest.mark.parametrize(
    ("text", "examples", "expected_subcode"),
    [
        pytest.param("{{1}}, your visit is booked.", ["a"], 2388299, id="leading_variable"),
        pytest.param("Your visit is booked for {{1}}", ["a"], 2388299, id="trailing_variable"),
        pytest.param("Hi {{1}}, {{2}}, {{3}}.", ["a", "b", "c"], 2388293, id="too_many_variables"),
        pytest.param("x" * 1025, [], 2388040, id="too_long"),
        pytest.param("Hello {{1}}, see you soon.", [], 2388043, id="missing_example"),
    ],
)
async def test_invalid_wording_is_refused(create_template, text, examples, expected_subcode):
    assert (await create_template(text, examples))["error"]["error_subcode"] == expected_subcode


async def test_adjacent_variables_are_rejected_at_once(create_template):
    result = await create_template("Hello {{1}} {{2}}, your visit is booked.", ["a", "b"])

    assert result["status"] == "REJECTED"


async def test_media_header_accepts_an_upload_handle(graph_client, create_template):
    query = {"file_length": 3, "file_type": "application/pdf"}
    session_id = (await graph_client.post("/1/uploads", params=query)).json()["id"]
    upload = await graph_client.post(f"/{session_id}", content=b"pdf", headers={"file_offset": "0"})
    example = {"header_handle": [upload.json()["h"]]}

    result = await create_template(
        extra_components=[{"type": "HEADER", "format": "DOCUMENT", "example": example}]
    )

    assert result["status"] == "PENDING"


async def test_last_page_has_cursors_but_no_next(simulator, graph_client, account):
    for index in range(26):
        simulator.add_template(account, name=f"template_{index}", components=[])

    first_page = (await graph_client.get(f"/{account.id}/message_templates")).json()
    last_page = (await graph_client.get(first_page["paging"]["next"])).json()

    assert [item["name"] for item in last_page["data"]] == ["template_25"]
    assert list(last_page["paging"]) == ["cursors"]


async def test_deleted_template_cannot_be_sent(graph_client, account, template, send_template):
    await graph_client.delete(f"/{account.id}/message_templates", params={"name": template.name})

    assert (await send_template(build_parameter()))["error"]["code"] == 132001


async def test_template_is_delivered_outside_the_window(simulator, customer, send_template):
    customer.window_start_times.clear()

    await send_template(build_parameter())

    assert simulator.list_received_texts(customer) == ["Hello Anna, see you soon."]


@pytest.mark.parametrize(
    ("parameters", "expected_code"),
    [
        pytest.param([], 132000, id="missing"),
        pytest.param([{"type": "text", "text": "Anna"}], 100, id="unnamed"),
        pytest.param([build_parameter("")], 132018, id="empty"),
        pytest.param([build_parameter("a\nb")], 132018, id="newline"),
    ],
)
async def test_invalid_parameters_are_refused(send_template, parameters, expected_code):
    assert (await send_template(*parameters))["error"]["code"] == expected_code


async def test_paused_template_is_refused(simulator, template, send_template):
    await simulator.set_template_status(template, "PAUSED")

    assert (await send_template(build_parameter()))["error"]["code"] == 132015
