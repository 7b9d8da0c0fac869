from dataclasses import dataclass
from typing import Annotated
from urllib.parse import unquote

from fastapi import Depends, Header, Request

MAX_DEVICE_NAME_LENGTH = 100


@dataclass(frozen=True)
class ClientDevice:
    address: str
    name: str | None


async def get_client_device(
    request: Request,
    x_device_name: Annotated[str, Header(description="Percent-encoded; names the session.")] = "",
) -> ClientDevice:
    return ClientDevice(
        address=request.client.host if request.client else "",
        name=unquote(x_device_name)[:MAX_DEVICE_NAME_LENGTH] or None,
    )


RequestDevice = Annotated[ClientDevice, Depends(get_client_device)]
