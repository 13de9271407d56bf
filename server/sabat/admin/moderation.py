"""Reported listings and rating comments."""

from uuid import UUID

from sqlmodel import col, select, update

from sabat.admin.audit import AdminContext, record_action
from sabat.admin.models import AuditAction
from sabat.admin.schemas import AdminContentReport, AuditEntryOut, ContentDecision, ReportedContent
from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageParams, fetch_newest_first
from sabat.listings.models import Listing, ListingPhoto
from sabat.moderation.models import ContentReport
from sabat.ratings.models import Rating

IS_OPEN = col(ContentReport.resolved_at).is_(None)


async def list_open_reports(context: AdminContext, params: PageParams) -> Page[AdminContentReport]:
    statement = select(ContentReport).where(IS_OPEN)
    reports, next_cursor = await fetch_newest_first(context.session, ContentReport, statement, params)
    contents = await fetch_contents(context, [report.target_id for report in reports])
    items = [
        AdminContentReport.model_validate(dict(report) | {"content": contents.get(report.target_id)})
        for report in reports
    ]
    return Page(items=items, next_cursor=next_cursor)


async def fetch_contents(context: AdminContext, target_ids: list[UUID]) -> dict[UUID, ReportedContent]:
    session = context.session
    contents = {
        rating.id: ReportedContent(author_id=rating.author_id, title="", text=rating.comment, image_ids=[])
        for rating in await session.exec(select(Rating).where(col(Rating.id).in_(target_ids)))
    }
    photos = (await session.exec(select(ListingPhoto).where(col(ListingPhoto.listing_id).in_(target_ids)))).all()
    for listing in await session.exec(select(Listing).where(col(Listing.id).in_(target_ids))):
        image_ids = [photo.image_id for photo in photos if photo.listing_id == listing.id]
        contents[listing.id] = ReportedContent(
            author_id=listing.owner_id, title=listing.title, text=listing.description, image_ids=image_ids
        )
    return contents


async def moderate_content(context: AdminContext, target_id: UUID, decision: ContentDecision) -> AuditEntryOut:
    """Hide or show a listing or a rating, and close its reports. Those of deleted content can be closed too."""
    session = context.session
    listing, rating = await session.get(Listing, target_id), await session.get(Rating, target_id)
    content = listing or rating
    if content:
        content.is_hidden = decision.is_hidden
    result = await session.exec(
        update(ContentReport).where(col(ContentReport.target_id) == target_id, IS_OPEN).values(resolved_at=context.now)
    )
    if content is None and result.rowcount == 0:
        raise NotFoundError(f"Listing or rating {target_id} not found")
    action = AuditAction.HIDE_CONTENT if decision.is_hidden else AuditAction.SHOW_CONTENT
    return record_action(context, action, target_id, decision.reason, closed_report_count=result.rowcount)
