import asyncio

from crewline.auth.identity import Member
from crewline.realtime.event_log import EventFrame
from crewline.realtime.schemas import CloseCode

MAX_QUEUED_FRAME_COUNT = 1000


class Subscription:
    """The frames that wait for one socket."""

    def __init__(self, member: Member) -> None:
        self.member = member
        self.frames = asyncio.Queue[EventFrame](MAX_QUEUED_FRAME_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def push_frame(self, frame: EventFrame) -> None:
        if not frame.is_visible_to(self.member.id):
            return
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            # The client resumes from its last event id, so it loses nothing.
            self.request_close(CloseCode.TRY_AGAIN_LATER)

    def request_close(self, close_code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)
