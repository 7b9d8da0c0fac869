"""Conversion of any audio to the format of a WhatsApp voice note."""

from io import BytesIO

import av

VOICE_NOTE_MIME_TYPE = "audio/ogg; codecs=opus"


def encode_voice_note(audio: bytes) -> bytes:
    """Return `audio` as mono Ogg Opus."""
    output_buffer = BytesIO()
    with av.open(BytesIO(audio), "r") as source, av.open(output_buffer, "w", "ogg") as output:
        stream = output.add_stream("libopus", rate=48000, layout="mono")
        for frame in source.decode(audio=0):
            frame.pts = None
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    return output_buffer.getvalue()
