"""The constants in e2e/support/demoData.ts agree with the seeded database."""

import ast
import re
from pathlib import Path
from uuid import UUID

import pytest

from dev.demo.users import CUSTOMER_WALLET_BALANCE
from sabat.accounts.models import User
from sabat.addresses.models import Address
from sabat.catalog.barcodes import normalize_barcode
from sabat.catalog.models import Product
from sabat.vendors.hours import ALWAYS_OPEN
from sabat.vendors.models import Vendor

CONSTANTS_PATH = Path(__file__).parents[3] / "e2e/support/demoData.ts"

pytestmark = pytest.mark.usefixtures("demo_data")


def read_constant(name):
    """Parse an exported string or flat object. With its keys quoted, the literal is valid Python."""
    match = re.search(rf"export const {name} = (.*?)(?: as const)?;", CONSTANTS_PATH.read_text("utf-8"), re.DOTALL)
    return ast.literal_eval(re.sub(r"(\w+):", r"'\1':", match[1]))


async def fetch_record(factory, model, constant_name):
    return await factory.fetch(model, UUID(read_constant(constant_name)["id"]))


async def test_customer_constant_matches_seed(factory):
    user = await fetch_record(factory, User, "DEMO_CUSTOMER")

    assert read_constant("DEMO_CUSTOMER") == {
        "id": str(user.id),
        "name": user.name,
        "walletBalance": str(CUSTOMER_WALLET_BALANCE),
        "points": user.points,
    }


async def test_address_constant_matches_seed(factory):
    address = await fetch_record(factory, Address, "HOME_ADDRESS")

    assert read_constant("HOME_ADDRESS") == address.model_dump(mode="json", include={"id", "label", "lat", "lng"})


@pytest.mark.parametrize("name", ["RESTAURANT", "GROCERY", "PHARMACY", "SECOND_PHARMACY"])
async def test_vendor_constant_matches_always_open_vendor(factory, name):
    vendor = await fetch_record(factory, Vendor, name)
    owner = await factory.fetch(User, vendor.owner_id)

    assert vendor.open_hours == ALWAYS_OPEN
    assert read_constant(name) == {
        "id": str(vendor.id),
        "name": vendor.name_en,
        "nameAr": vendor.name_ar,
        "ownerPhone": owner.phone,
        "lat": vendor.lat,
        "lng": vendor.lng,
    }


@pytest.mark.parametrize("name", ["KOSHARY", "RICE_PUDDING", "BASMATI_RICE", "PARACETAMOL", "AMOXICILLIN"])
async def test_product_constant_matches_product_in_stock(factory, name):
    product = await fetch_record(factory, Product, name)

    assert product.in_stock
    assert {key: value for key, value in read_constant(name).items() if key != "barcode"} == {
        "id": str(product.id),
        "vendorId": str(product.vendor_id),
        "name": product.name_en,
        "nameAr": product.name_ar,
        "price": str(product.price_egp),
    }


@pytest.mark.parametrize("name", ["SMALL_SIZE", "LARGE_SIZE", "CRISPY_ONIONS"])
async def test_choice_constant_matches_koshary_option(factory, name):
    koshary = await fetch_record(factory, Product, "KOSHARY")

    assert read_constant(name) in [
        {"id": str(choice.id), "groupId": str(group.id), "name": choice.name_en, "price": str(choice.price_egp)}
        for group in koshary.options
        for choice in group.choices
    ]


async def test_paracetamol_barcode_matches_seed(factory):
    product = await fetch_record(factory, Product, "PARACETAMOL")

    assert product.barcode == normalize_barcode(read_constant("PARACETAMOL")["barcode"])


async def test_unknown_barcode_matches_no_product(factory):
    barcode = normalize_barcode(read_constant("UNKNOWN_BARCODE"))

    assert await factory.fetch_all(Product, Product.barcode == barcode) == []


async def test_amoxicillin_requires_prescription(factory):
    product = await fetch_record(factory, Product, "AMOXICILLIN")

    assert product.requires_prescription
