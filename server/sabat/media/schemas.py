from uuid import UUID

from sabat.core.types import Schema


class ImageOut(Schema):
    id: UUID
    width: int
    height: int
