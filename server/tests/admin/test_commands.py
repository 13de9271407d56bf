import json

import pytest
from anyio import to_thread
from typer.testing import CliRunner

from sabat.admin.commands import app as admin_commands
from tests.admin.support import fetch_items, report_as_captain
from tests.listings.support import create_used_item


@pytest.fixture
def run_command(settings, admin, clock, monkeypatch):
    monkeypatch.setattr("sabat.admin.command_runner.SystemClock", lambda: clock)
    environment = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SABAT_ADMIN": admin.phone,
    }

    async def run_command(command_line):
        return await to_thread.run_sync(lambda: CliRunner().invoke(admin_commands, command_line, env=environment))

    return run_command


async def test_first_admin_cannot_be_created_twice(run_command):
    result = await run_command("create-first-admin 01001234567")

    assert (result.exit_code, result.stderr.split(":")[0]) == (1, "forbidden")


async def test_acting_user_must_be_an_admin(run_command, marketplace):
    result = await run_command(f"list-vendors --admin {marketplace.customer.phone}")

    assert (result.exit_code, result.stdout) == (1, "")


@pytest.mark.parametrize(
    "command",
    [
        "list-admins",
        "list-audit-entries",
        "list-vendors",
        "list-captains",
        "list-orders --late",
        "list-balances wallet",
    ],
)
async def test_list_prints_json(run_command, marketplace, command):
    assert json.loads((await run_command(command)).stdout)


async def test_repeated_adjustment_is_posted_and_audited_once(run_command, marketplace, admin):
    command = f"adjust-balance vendor {marketplace.vendor.id} --amount -٥٠ --reason Refund --key ticket-1001"

    results = [await run_command(command), await run_command(command)]

    assert [json.loads(result.stdout) for result in results] == await fetch_items(admin, "audit-entries") * 2
    assert await marketplace.fetch_balance("vendor") == -50


@pytest.mark.parametrize(
    ("options", "expected_field"), [("--amount x --key ticket-1001", "amount:"), ("--amount 5 --key 1", "key:")]
)
async def test_invalid_argument_is_named(run_command, marketplace, options, expected_field):
    result = await run_command(f"record-deposit {marketplace.captain.id} --reason Cash {options}")

    assert result.exit_code == 2
    assert expected_field in result.stderr


async def test_dispute_is_resolved(run_command, marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)
    await report_as_captain(marketplace, order_id)

    await run_command(f"resolve-dispute {order_id} cancelled --reason Refused")

    assert json.loads((await run_command(f"show-order {order_id}")).stdout)["disputes"][0]["outcome"] == "cancelled"


async def test_document_is_saved_to_a_file(run_command, marketplace, tmp_path):
    image_id = await marketplace.factory.upload_image(marketplace.captain, "document")

    await run_command(f"save-image {image_id} {tmp_path / 'id.jpg'}")

    assert (tmp_path / "id.jpg").read_bytes().startswith(b"\xff\xd8")


@pytest.mark.parametrize(
    ("command", "expected_action"),
    [
        ("grant-admin 01001234567", "grant_admin"),
        ("set-commission {vendor_id} 10", "set_commission"),
        ("review-captain {captain_id} suspended --reason Expired", "review_captain"),
        ("reassign-order {order_id} --reason Late", "reassign_order"),
        ("cancel-order {order_id} --reason Late", "cancel_order"),
        ("record-deposit {captain_id} --amount 204 --reason Cash --key receipt-1001", "record_deposit"),
        ("record-payout vendor {vendor_id} --amount 200 --reason Transfer --key transfer-1001", "record_payout"),
        ("moderate-content {listing_id} hide --reason Scam", "hide_content"),
    ],
)
async def test_change_prints_its_committed_audit_entry(run_command, marketplace, admin, command, expected_action):
    await marketplace.deliver_order(await marketplace.place_order())
    order_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(order_id)
    listing = await create_used_item(marketplace.factory, marketplace.customer)
    ids = {"vendor_id": marketplace.vendor.id, "captain_id": marketplace.captain.id, "listing_id": listing["id"]}

    result = await run_command(command.format(order_id=order_id, **ids))

    [entry] = await fetch_items(admin, "audit-entries")
    assert (json.loads(result.stdout), entry["action"]) == (entry, expected_action)
