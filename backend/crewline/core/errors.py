"""Errors that a service raises and the API returns as {code, detail}."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar


class ErrorCode(StrEnum):
    # Any route
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    CONFLICT = auto()
    BODY_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    # Accounts
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    TOO_MANY_ATTEMPTS = auto()
    ORGANISATION_REQUIRED = auto()
    ADMIN_REQUIRED = auto()
    MFA_SETUP_REQUIRED = auto()
    MFA_MANDATORY = auto()
    SIGN_IN_EXPIRED = auto()
    INVALID_CODE = auto()
    INVALID_PASSKEY = auto()
    INVALID_LINK = auto()
    INCORRECT_PASSWORD = auto()
    EMAIL_IN_USE = auto()
    INVITATION_FOR_OTHER_ACCOUNT = auto()
    ALREADY_A_MEMBER = auto()
    MAIL_NOT_CONFIGURED = auto()

    # Administration
    LAST_ADMIN = auto()
    FEATURE_DISABLED = auto()
    NUMBER_ALREADY_LINKED = auto()
    WHATSAPP_TOKEN_REJECTED = auto()
    WHATSAPP_ACCOUNT_NOT_FOUND = auto()

    # Messages
    SERVICE_WINDOW_CLOSED = auto()
    MESSAGE_NOT_FAILED = auto()

    # Files
    EMPTY_FILE = auto()
    UNSUPPORTED_FILE_TYPE = auto()

    # Contacts and labels
    INVALID_PHONE_NUMBER = auto()
    LABEL_NAME_TAKEN = auto()

    # Templates and broadcasts
    WHATSAPP_UNAVAILABLE = auto()
    TEMPLATE_ACCESS_DENIED = auto()
    TEMPLATE_NAME_TAKEN = auto()
    TEMPLATE_REFUSED = auto()
    TEMPLATE_NOT_APPROVED = auto()
    TEMPLATE_VALUES_INVALID = auto()
    TEMPLATE_TOO_LONG = auto()
    INVALID_SCHEDULE_TIME = auto()

    # Quotes
    QUOTE_ALREADY_SENT = auto()
    QUOTE_PRICE_MISSING = auto()
    QUOTE_CHANGED = auto()
    COMPANY_DETAILS_MISSING = auto()

    # Translation, the assistant and callbacks
    LANGUAGE_MODEL_NOT_CONFIGURED = auto()
    TRANSLATION_FAILED = auto()
    QUOTE_DRAFT_FAILED = auto()
    CALLBACK_IN_PAST = auto()
    CALLBACK_ALREADY_BOOKED = auto()

    # Location sharing
    OUTSIDE_SHARING_WINDOW = auto()

    # Calls
    CALLS_NOT_CONFIGURED = auto()
    SIP_NOT_REGISTERED = auto()
    SIP_PASSWORD_REQUIRED = auto()
    EMERGENCY_NUMBER = auto()
    PREMIUM_RATE_NUMBER = auto()
    ALREADY_IN_CALL = auto()
    CALL_ALREADY_ANSWERED = auto()
    CALL_ENDED = auto()


class DomainError(Exception):
    status: ClassVar[HTTPStatus]

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthorizedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    """The resource does not exist, or belongs to another organisation."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, detail)


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT


class BodyTooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class ThrottledError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
