import json

from hypothesis import given
from hypothesis import strategies as st

from crewline.providers.whatsapp.webhook import MessagesValue, parse_entries

FIELD_NAMES = st.sampled_from(
    [
        "type",
        "timestamp",
        "from",
        "text",
        "body",
        "image",
        "document",
        "audio",
        "caption",
        "filename",
        "mime_type",
        "location",
        "latitude",
        "contacts",
        "phones",
        "reaction",
        "emoji",
        "context",
        "system",
        "wa_id",
        "interactive",
        "errors",
    ]
)
any_text = st.text(st.characters(exclude_categories=()))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text | FIELD_NAMES,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(FIELD_NAMES, values, max_size=4),
    max_leaves=12,
)


def parse_messages(*items):
    value = {"metadata": {"phone_number_id": "1"}, "messages": items}
    body = json.dumps({"entry": [{"changes": [{"field": "messages", "value": value}]}]})
    [entry] = parse_entries(body.encode())
    return MessagesValue.model_validate(entry.changes[0].value).messages


@given(fields=st.dictionaries(FIELD_NAMES, json_values))
def test_item_with_an_id_is_kept_whatever_its_other_fields_hold(fields):
    assert [message.id for message in parse_messages(fields | {"id": "wamid.1"})] == ["wamid.1"]


@given(item=json_values)
def test_no_item_removes_its_neighbours(item):
    messages = parse_messages({"id": "first"}, item, {"id": "last"})

    assert [message.id for message in messages] == ["first", "last"]


@given(body=any_text)
def test_parsed_text_is_storable(body):
    [message] = parse_messages({"id": "wamid.1", "text": {"body": body}})

    assert b"\0" not in message.text.encode()
