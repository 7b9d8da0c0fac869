from decimal import Decimal

from babel.numbers import format_currency
from hypothesis import given
from hypothesis import strategies as st

from crewline.assistant.amounts import extract_numbers


@given(
    amount=st.decimals(0, 10_000_000, places=2),
    locale=st.sampled_from(["en", "nl", "de", "fr", "pl"]),
)
def test_amount_has_the_same_value_in_every_notation(amount, locale):
    text = f"It costs {format_currency(amount, 'EUR', locale=locale)}."

    assert extract_numbers(text) == {amount}


def test_list_markers_are_not_amounts():
    assert extract_numbers("1. Open the valve\n2) Fill to 1.5 bar") == {Decimal("1.5")}


def test_typed_space_separates_thousands():
    assert extract_numbers("1 640,00") == {1640}
