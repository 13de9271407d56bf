from uuid import UUID

from fastapi import APIRouter, status
from sqlmodel import select

from sabat.accounts.dependencies import CurrentUser
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic
from sabat.core.pagination import Page, PageQuery, fetch_newest_first
from sabat.moderation.models import Block
from sabat.moderation.schemas import BlockOut
from sabat.runtime import Session

router = APIRouter(tags=[Topic.MODERATION])


@router.get("/me/blocks")
async def list_blocks(params: PageQuery, user: CurrentUser, session: Session) -> Page[BlockOut]:
    statement = select(Block).where(Block.blocker_id == user.id)
    blocks, next_cursor = await fetch_newest_first(session, Block, statement, params)
    return Page(items=[BlockOut.model_validate(block) for block in blocks], next_cursor=next_cursor)


@router.delete("/me/blocks/{block_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_block(block_id: UUID, user: CurrentUser, session: Session) -> None:
    block = await session.get(Block, block_id)
    if block is None or block.blocker_id != user.id:
        raise NotFoundError(f"Block {block_id} not found")
    await session.delete(block)
