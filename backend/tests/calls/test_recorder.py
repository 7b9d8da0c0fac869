import asyncio
from unittest.mock import AsyncMock, Mock, patch

from crewline.providers.telephony.recorder import PcmTrack, record_after_greeting


async def test_recording_ends_3_minutes_after_the_greeting():
    has_ended = Mock(wait=asyncio.Future)

    with patch("asyncio.wait_for", AsyncMock(side_effect=TimeoutError)) as wait_for:
        await record_after_greeting(PcmTrack(b""), PcmTrack(b""), has_ended, greeting_seconds=5)

    _, timeout_seconds = wait_for.call_args.args
    assert timeout_seconds == 5 + 3 * 60
