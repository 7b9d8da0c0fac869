import asyncio
import json

RECEIVE_TIMEOUT_SECONDS = 20


class EventSocket:
    def __init__(self, connection):
        self.connection = connection

    async def receive_until(self, frame_type):
        """Return the next frames, up to and including the first of frame_type."""
        frames = []
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while not frames or frames[-1]["type"] != frame_type:
                frames.append(json.loads(await self.connection.recv()))
        return frames

    async def receive_frame(self, frame_type):
        return (await self.receive_until(frame_type))[-1]

    async def wait_for_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            await self.connection.wait_closed()
        return self.connection.close_code
