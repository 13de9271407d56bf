from datetime import datetime
from uuid import UUID

from sabat.core.types import Note, Schema
from sabat.moderation.models import ReportReason


class ContentReportInput(Schema):
    reason: ReportReason
    note: Note = ""


class BlockOut(Schema):
    id: UUID
    name_ar: str
    name_en: str
    created_at: datetime
