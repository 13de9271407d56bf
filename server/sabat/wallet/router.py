from fastapi import APIRouter

from sabat.accounts.dependencies import CurrentUser
from sabat.core.events import Topic
from sabat.core.pagination import Page, PageQuery
from sabat.ledger.models import AccountKind
from sabat.ledger.service import AccountKey
from sabat.runtime import Session
from sabat.wallet.schemas import StatementEntry
from sabat.wallet.service import list_statement_entries

router = APIRouter(tags=[Topic.WALLET])


@router.get("/wallet/transactions")
async def list_wallet_transactions(params: PageQuery, user: CurrentUser, session: Session) -> Page[StatementEntry]:
    return await list_statement_entries(session, AccountKey(AccountKind.WALLET, user.id), params)
