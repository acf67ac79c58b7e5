"""Enumerations that both the database models and the API's schemas use."""

from enum import StrEnum


class Tier(StrEnum):
    FREE = "free"
    PLUS = "plus"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class CalendarStatus(StrEnum):
    ACTIVE = "active"
    ON_HOLD = "on_hold"


class CalendarRole(StrEnum):
    OWNER = "owner"
    CO_OWNER = "co_owner"


class MemberState(StrEnum):
    INVITED = "invited"
    ACCEPTED = "accepted"
    REMOVED = "removed"


class SourceKind(StrEnum):
    EMAIL = "email"
    PHOTO = "photo"
    CAMERA = "camera"
    PDF = "pdf"
    SCREENSHOT = "screenshot"


class SourceStatus(StrEnum):
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


class FailureCode(StrEnum):
    NO_DATE = "no_date"
    MONTHLY_LIMIT = "monthly_limit"
    ATTACHMENTS_NEED_PLUS = "attachments_need_plus"
    AUTOMATIC_REPLY = "automatic_reply"
    FORWARDING_CONFIRMATION = "forwarding_confirmation"
    UNMATCHED_CANCELLATION = "unmatched_cancellation"
    UNREADABLE = "unreadable"


class OutcomeKind(StrEnum):
    ADDED = "added"
    REVIEW = "review"
    DUPLICATE = "duplicate"
    UNMATCHED_CANCELLATION = "unmatched_cancellation"


class ReviewKind(StrEnum):
    NEW = "new"
    UPDATE = "update"


class ReviewState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    EXPIRED = "expired"
