"""The items of a gorush request. Each has one token, so that a failure identifies its device."""

import json
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any, Protocol
from uuid import UUID

PushItem = dict[str, Any]

# The notification channel that the app creates.
ANDROID_CHANNEL_ID = "messages"
# APNs and FCM accept 4 KB, and a character takes up to 6 bytes in JSON.
MAX_TITLE_LENGTH = 100
MAX_MESSAGE_LENGTH = 300


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushTarget(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def token(self) -> str: ...
    @property
    def platform(self) -> DevicePlatform: ...
    @property
    def is_sandbox(self) -> bool: ...


@dataclass(frozen=True, kw_only=True)
class Alert:
    title: str
    message: str
    # iOS stacks the alerts of a group, and Android shows the latest.
    group_id: str
    data: dict[str, str]


def build_ios_item(target: PushTarget, *, topic: str, push_type: str) -> PushItem:
    return {
        "notif_id": str(target.id),
        "tokens": [target.token],
        "platform": 1,
        "topic": topic,
        "push_type": push_type,
        "priority": "high",
        "development" if target.is_sandbox else "production": True,
    }


def build_android_item(target: PushTarget, *, data: dict[str, str]) -> PushItem:
    """Build a data-only item. It has no topic, which on Android would address a broadcast."""
    return {
        "notif_id": str(target.id),
        "tokens": [target.token],
        "platform": 2,
        "android": {"priority": "high"},
        "data": data,
    }


def build_alert_item(target: PushTarget, alert: Alert, *, bundle_id: str) -> PushItem:
    """Build a visible notification. expo-notifications reads alert.data from the key "body"."""
    texts = {"title": alert.title[:MAX_TITLE_LENGTH], "message": alert.message[:MAX_MESSAGE_LENGTH]}
    if target.platform == DevicePlatform.ANDROID:
        options = {"channelId": ANDROID_CHANNEL_ID, "tag": alert.group_id}
        return build_android_item(target, data=texts | options | {"body": json.dumps(alert.data)})
    return {
        **build_ios_item(target, topic=bundle_id, push_type="alert"),
        **texts,
        "sound": "default",
        "thread-id": alert.group_id,
        "data": {"body": alert.data},
    }
