"""Adapts SDP between WebRTC and SIP."""

import re

STATIC_CODECS_BY_PAYLOAD_TYPE = {"0": "PCMU/8000", "8": "PCMA/8000", "9": "G722/8000"}
CARRIER_CODEC_PATTERN = re.compile(
    r"^a=rtpmap:(\d+) (?:PCMU|PCMA|telephone-event)/8000", re.I | re.M
)
CODEC_ATTRIBUTE_PATTERN = re.compile(r"a=(?:rtpmap|fmtp|rtcp-fb):(\d+) ")
# The fields of an m= line that precede its payload types.
MEDIA_FIELD_COUNT = 3


def restrict_to_carrier_codecs(sdp: str) -> str:
    """Keep G.711 and keypad tones, so that the INVITE fits one UDP packet."""
    payload_types = CARRIER_CODEC_PATTERN.findall(sdp)
    lines = []
    for line in sdp.splitlines():
        attribute = CODEC_ATTRIBUTE_PATTERN.match(line)
        if line.startswith("m=audio "):
            lines.append(" ".join(line.split()[:MEDIA_FIELD_COUNT] + payload_types))
        elif attribute is None or attribute[1] in payload_types:
            lines.append(line)
    return "\r\n".join([*lines, ""])


def add_static_rtpmaps(sdp: str) -> str:
    """Name the static payload types. SIP may omit their rtpmap, and aiortc requires it."""
    sections = re.split(r"(?m)^(?=m=)", sdp)
    return "".join(section + "".join(_list_missing_rtpmaps(section)) for section in sections)


def _list_missing_rtpmaps(section: str) -> list[str]:
    if not section.startswith("m=audio "):
        return []
    payload_types = section.splitlines()[0].split()[MEDIA_FIELD_COUNT:]
    return [
        f"a=rtpmap:{payload_type} {codec}\r\n"
        for payload_type, codec in STATIC_CODECS_BY_PAYLOAD_TYPE.items()
        if payload_type in payload_types and f"a=rtpmap:{payload_type} " not in section
    ]


def set_active_dtls_role(offer_sdp: str) -> str:
    """Make the gateway start the DTLS handshake.

    Every rung device gets the same offer. If the devices started the handshake, that of a
    rejected answer could reach the gateway first and end the call.
    """
    return offer_sdp.replace("a=setup:actpass", "a=setup:active")
