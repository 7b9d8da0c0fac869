from io import BytesIO

from crewline.attachments.audio import convert_to_aac
from crewline.providers.telephony.pcm import encode_wav


def test_audio_that_ends_near_an_aac_frame_boundary_is_converted():
    sources = [BytesIO(encode_wav(bytes(byte_count))) for byte_count in range(5400, 5560, 8)]

    assert all(convert_to_aac(source, "wav") for source in sources)
