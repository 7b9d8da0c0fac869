import pytest

from crewline.providers.telephony.sdp import add_static_rtpmaps, restrict_to_carrier_codecs
from crewline.providers.telephony.sip import get_caller_number


@pytest.mark.parametrize(
    ("from_uri", "headers", "expected_number"),
    [
        ("sip:+31612345678@carrier.example", {}, "+31612345678"),
        ("sip:%2B31612345678@carrier.example;user=phone", {}, "+31612345678"),
        ("tel:0612345678;phone-context=+31", {}, "0612345678"),
        ("sip:trunk@carrier.example", {"P-Asserted-Identity": "<tel:+3161234>"}, "+3161234"),
        ("sip:anonymous@anonymous.invalid", {"P-Asserted-Identity": "<tel:+3161234>"}, None),
        ("sip:+31612345678@carrier.example", {"Privacy": "id"}, None),
        ("sip:unknown@carrier.example", {}, None),
    ],
)
def test_caller_number_is_read_unless_withheld(from_uri, headers, expected_number):
    assert get_caller_number(from_uri, headers) == expected_number


def test_offer_to_the_carrier_keeps_only_g711_and_keypad_tones():
    kept_lines = ["a=rtpmap:8 PCMA/8000", "a=rtpmap:126 telephone-event/8000"]
    offer = [
        "m=audio 9 RTP/SAVPF 111 8 126",
        "a=rtpmap:111 opus/48000/2",
        "a=fmtp:111 minptime=10",
        *kept_lines,
    ]

    sdp = restrict_to_carrier_codecs("\r\n".join(offer))

    assert sdp.splitlines() == ["m=audio 9 RTP/SAVPF 8 126", *kept_lines]


def test_static_payload_type_gets_its_missing_rtpmap():
    offer = "v=0\r\nm=audio 9 RTP/SAVPF 8 0\r\na=rtpmap:0 PCMU/8000\r\n"

    assert add_static_rtpmaps(offer) == offer + "a=rtpmap:8 PCMA/8000\r\n"
