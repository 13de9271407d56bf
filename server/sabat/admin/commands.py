import shutil
from pathlib import Path
from typing import Annotated, Literal
from uuid import UUID

import typer
from pydantic_settings import BaseSettings

from sabat.admin import audit, balances, captains, images, moderation, orders, schemas, users, vendors
from sabat.admin.audit import AdminContext
from sabat.admin.command_runner import parse_input, parse_key, parse_phone, print_result, run_as_admin
from sabat.core.clock import SystemClock
from sabat.core.command_line import open_command_session, require_valid_settings
from sabat.core.errors import NotFoundError
from sabat.core.pagination import PageParams
from sabat.core.types import ApprovalStatus
from sabat.ledger.models import AccountKind
from sabat.media.files import get_image_path
from sabat.media.models import ImageSize
from sabat.orders.enums import DisputeOutcome

app = typer.Typer(help="Administer the marketplace. Each command prints JSON.", no_args_is_help=True)

Admin = Annotated[str, typer.Option(envvar="SABAT_ADMIN", metavar="PHONE", help="The acting admin.")]
Cursor = Annotated[str | None, typer.Option(help="The next_cursor of the previous page.")]
Reason = Annotated[str, typer.Option(help="Kept in the audit log.")]
Amount = Annotated[str, typer.Option(help="EGP.")]
Key = Annotated[str, typer.Option(help="A unique reference. Repeating a command with it moves no more money.")]
Decision = Literal["approved", "rejected", "suspended"]


class MediaSettings(BaseSettings):
    media_directory: Path


@app.command("create-first-admin")
def create_first_admin(phone: str) -> None:
    """Give PHONE the admin role, if nobody has it."""
    normalized_phone = parse_phone(phone)

    async def run_transaction() -> object:
        async with open_command_session() as session:
            return await users.create_first_admin(session, normalized_phone, SystemClock().now())

    print_result(run_transaction())


@app.command("list-admins")
def list_admins(admin: Admin) -> None:
    """List the users who have the admin role."""
    run_as_admin(admin, lambda context: users.list_admins(context.session))


@app.command("grant-admin")
def grant_admin(phone: str, admin: Admin) -> None:
    """Give PHONE the admin role."""
    run_as_admin(admin, users.grant_role, parse_phone(phone))


@app.command("revoke-admin")
def revoke_admin(user_id: UUID, admin: Admin) -> None:
    """Take the admin role from another admin."""
    run_as_admin(admin, users.revoke_role, user_id)


@app.command("find-user")
def find_user(phone: str, admin: Admin) -> None:
    """Print the id and name of the user with PHONE."""
    run_as_admin(admin, users.find_user, parse_phone(phone))


@app.command("list-audit-entries")
def list_audit_entries(
    admin: Admin, admin_id: UUID | None = None, target_id: UUID | None = None, cursor: Cursor = None
) -> None:
    """List what admins did, newest first."""
    params = parse_input(schemas.AuditFilter, admin_id=admin_id, target_id=target_id, cursor=cursor)
    run_as_admin(admin, audit.list_entries, params)


@app.command("save-image")
def save_image(image_id: UUID, file: Path, admin: Admin) -> None:
    """Copy a licence, ID or receipt photo from MEDIA_DIRECTORY to the new JPEG file FILE."""
    if file.exists() or not file.parent.is_dir():
        raise typer.BadParameter(f"FILE must be a new file in an existing directory, got {file}")
    require_valid_settings(MediaSettings)
    source = get_image_path(MediaSettings().media_directory, image_id, ImageSize.FULL)

    async def copy_image(context: AdminContext) -> object:
        await images.authorize_image_read(context, image_id)
        if not source.is_file():
            raise NotFoundError(f"MEDIA_DIRECTORY has no file for image {image_id}")
        return {"file": shutil.copyfile(source, file)}

    run_as_admin(admin, copy_image)


@app.command("list-vendors")
def list_vendors(admin: Admin, status: ApprovalStatus | None = None, cursor: Cursor = None) -> None:
    """List vendors and their applications."""
    run_as_admin(admin, vendors.list_vendors, parse_input(schemas.ApprovalFilter, status=status, cursor=cursor))


@app.command("review-vendor")
def review_vendor(vendor_id: UUID, status: Decision, admin: Admin, reason: Reason = "") -> None:
    """Approve, reject or suspend a vendor. Suspension cancels its orders that are not picked up."""
    decision = parse_input(schemas.ApprovalDecision, status=status, reason=reason)
    run_as_admin(admin, vendors.review_vendor, vendor_id, decision)


@app.command("set-commission")
def set_commission(vendor_id: UUID, percent: str, admin: Admin) -> None:
    """Set the share of the subtotal that the platform keeps from new orders."""
    run_as_admin(admin, vendors.set_commission, vendor_id, parse_input(schemas.CommissionInput, percent=percent))


@app.command("list-captains")
def list_captains(admin: Admin, status: ApprovalStatus | None = None, cursor: Cursor = None) -> None:
    """List captains and their applications."""
    run_as_admin(admin, captains.list_captains, parse_input(schemas.ApprovalFilter, status=status, cursor=cursor))


@app.command("review-captain")
def review_captain(captain_id: UUID, status: Decision, admin: Admin, reason: Reason = "") -> None:
    """Approve, reject or suspend a captain. Suspension ends the shift and the job."""
    decision = parse_input(schemas.ApprovalDecision, status=status, reason=reason)
    run_as_admin(admin, captains.review_captain, captain_id, decision)


@app.command("list-orders")
def list_orders(admin: Admin, late: bool = False, number: int | None = None, cursor: Cursor = None) -> None:
    """List open orders, or the orders with a number."""
    params = parse_input(schemas.AdminOrderFilter, is_late=late, number=number, cursor=cursor)
    run_as_admin(admin, orders.list_orders, params)


@app.command("show-order")
def show_order(order_id: UUID, admin: Admin) -> None:
    """Print an order's parties, stops, transitions and disputes."""
    run_as_admin(admin, orders.get_order_detail, order_id)


@app.command("reassign-order")
def reassign_order(order_id: UUID, reason: Reason, admin: Admin, captain_id: UUID | None = None) -> None:
    """Give an order to a captain, or without --captain-id return it to dispatch."""
    reassignment = parse_input(schemas.Reassignment, captain_id=captain_id, reason=reason)
    run_as_admin(admin, orders.reassign_order, order_id, reassignment)


@app.command("cancel-order")
def cancel_order(order_id: UUID, reason: Reason, admin: Admin) -> None:
    """Cancel an open order and return its prepayment."""
    run_as_admin(admin, orders.cancel_order, order_id, parse_input(schemas.ReasonInput, reason=reason))


@app.command("list-disputes")
def list_disputes(admin: Admin, cursor: Cursor = None) -> None:
    """List open disputes."""
    run_as_admin(admin, orders.list_open_disputes, parse_input(PageParams, cursor=cursor))


@app.command("resolve-dispute")
def resolve_dispute(
    order_id: UUID, outcome: DisputeOutcome, reason: Reason, admin: Admin, refund_amount: Amount = "0"
) -> None:
    """Complete or cancel a disputed order. The customer reads the reason."""
    resolution = parse_input(schemas.DisputeResolution, outcome=outcome, refund_amount=refund_amount, reason=reason)
    run_as_admin(admin, orders.resolve_dispute, order_id, resolution)


@app.command("list-balances")
def list_balances(account_kind: AccountKind, admin: Admin, owner_id: UUID | None = None, cursor: Cursor = None) -> None:
    """List the balances that are not zero. A negative balance is owed to the platform."""
    params = parse_input(schemas.BalanceFilter, account_kind=account_kind, owner_id=owner_id, cursor=cursor)
    run_as_admin(admin, balances.list_balances, params)


@app.command("adjust-balance")
def adjust_balance(
    account_kind: Literal["wallet", "vendor", "captain"],
    owner_id: UUID,
    amount: Amount,
    reason: Reason,
    key: Key,
    admin: Admin,
) -> None:
    """Credit an account at the platform's cost, or debit it with a negative amount."""
    values = {"account_kind": account_kind, "owner_id": owner_id, "amount": amount, "reason": reason}
    run_as_admin(admin, balances.adjust_balance, parse_key(key), parse_input(schemas.Adjustment, **values))


@app.command("record-deposit")
def record_deposit(captain_id: UUID, amount: Amount, reason: Reason, key: Key, admin: Admin) -> None:
    """Record cash that a captain handed in."""
    deposit = parse_input(schemas.Deposit, captain_id=captain_id, amount=amount, reason=reason)
    run_as_admin(admin, balances.record_deposit, parse_key(key), deposit)


@app.command("record-payout")
def record_payout(
    account_kind: Literal["vendor", "captain"], owner_id: UUID, amount: Amount, reason: Reason, key: Key, admin: Admin
) -> None:
    """Record money that was paid to a vendor or a captain."""
    payout = parse_input(schemas.Payout, account_kind=account_kind, owner_id=owner_id, amount=amount, reason=reason)
    run_as_admin(admin, balances.record_payout, parse_key(key), payout)


@app.command("list-content-reports")
def list_content_reports(admin: Admin, cursor: Cursor = None) -> None:
    """List the open reports of listings and rating comments."""
    run_as_admin(admin, moderation.list_open_reports, parse_input(PageParams, cursor=cursor))


@app.command("moderate-content")
def moderate_content(target_id: UUID, action: Literal["hide", "show"], reason: Reason, admin: Admin) -> None:
    """Hide or show a listing or a rating, and close its reports."""
    decision = parse_input(schemas.ContentDecision, is_hidden=action == "hide", reason=reason)
    run_as_admin(admin, moderation.moderate_content, target_id, decision)
