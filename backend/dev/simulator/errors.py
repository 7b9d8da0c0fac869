"""Cloud API error codes and their two wire formats."""

from dev.simulator.models import JsonObject, generate_id

ERROR_TITLES = {
    2: "Service temporarily unavailable",
    100: "Invalid parameter",
    190: "Invalid OAuth access token",
    130429: "Rate limit hit",
    131008: "Required parameter is missing",
    131009: "Parameter value is not valid",
    131026: "Message undeliverable",
    131047: "Re-engagement message",
    131050: "User stopped marketing messages",
    131051: "Message type unknown",
    131053: "Media upload error",
    132000: "Number of parameters does not match",
    132001: "Template does not exist",
    132005: "Translated text too long",
    132012: "Parameter format does not match",
    132015: "Template is paused",
    132016: "Template is disabled",
    132018: "Template parameter is invalid",
    133005: "Two-step verification PIN mismatch",
    133010: "Phone number not registered",
    133016: "Too many registration attempts",
}
HTTP_STATUSES = {0: 401, 190: 401, 10: 403, 200: 403, 131005: 403, 131000: 500, 131016: 500, 2: 503}
# Meta accepts these sends with 200 and reports the failure in a status webhook.
FAILED_STATUS_CODES = frozenset({130472, 131026, 131047, 131049, 131053})


def get_error_title(code: int) -> str:
    return ERROR_TITLES.get(code, "Something went wrong")


def build_webhook_error(code: int) -> JsonObject:
    title = get_error_title(code)
    return {"code": code, "title": title, "message": title, "error_data": {"details": title}}


class GraphError(Exception):
    """A request that the Cloud API refuses."""

    def __init__(self, code: int, details: str, *, subcode: int | None = None) -> None:
        super().__init__(details)
        self.code = code
        self.subcode = subcode
        self.http_status = HTTP_STATUSES.get(code, 400)

    def build_body(self) -> JsonObject:
        error = {
            "message": f"(#{self.code}) {get_error_title(self.code)}",
            "type": "OAuthException",
            "code": self.code,
            "error_data": {"messaging_product": "whatsapp", "details": str(self)},
            "fbtrace_id": generate_id(),
        }
        if self.subcode is not None:
            error["error_subcode"] = self.subcode
        return {"error": error}
