class WhatsAppError(Exception):
    pass


class WhatsAppRefusalError(WhatsAppError):
    """Meta answered with an error code, so the request had no effect."""

    def __init__(self, *, code: int, subcode: int | None, reason: str) -> None:
        super().__init__(f"Cloud API refused the request with code={code} subcode={subcode}")
        self.code = code
        self.subcode = subcode
        self.reason = reason


class WhatsAppConnectionError(WhatsAppError):
    """No connection was made, so the request had no effect."""


class WhatsAppUnknownOutcomeError(WhatsAppError):
    """The request was sent and no valid response arrived, so it may have had its effect."""
