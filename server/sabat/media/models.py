from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class ImagePurpose(StrEnum):
    PRODUCT = auto()
    VENDOR = auto()
    LISTING = auto()
    PRESCRIPTION = auto()
    RECEIPT = auto()
    DOCUMENT = auto()
    BOOKING = auto()


PUBLIC_PURPOSES = frozenset({ImagePurpose.PRODUCT, ImagePurpose.VENDOR, ImagePurpose.LISTING})


class ImageSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class Image(SQLModel, table=True):
    __tablename__ = "images"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    purpose: ImagePurpose
    width: int
    height: int
    created_at: datetime
    # When the worker deletes the image. None while a record refers to it.
    expires_at: datetime | None = Field(default=None, index=True)
