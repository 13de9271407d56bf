"""Creates the records that tests of every domain need. A domain's own helpers live beside its tests."""

import io
import itertools
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

import httpx
from PIL import Image
from sqlmodel import select

from sabat.accounts.models import Login, User
from sabat.accounts.tokens import create_token_pair
from sabat.addresses.models import Address
from sabat.captains.models import Captain, Vehicle
from sabat.catalog.models import Product, Section
from sabat.core.search_text import build_search_text
from sabat.core.types import ApprovalStatus
from sabat.ledger.models import AccountKind, TransactionKind
from sabat.ledger.service import PLATFORM, AccountKey, post_transaction
from sabat.payments.verification import find_ledger_violations
from sabat.vendors.hours import ALWAYS_OPEN
from sabat.vendors.models import Vendor, VendorCategory, VendorStaff
from sabat.worker import run_jobs_once

KM_PER_DEGREE = 111.195
VENDOR_POINT = {"lat": 30.0444, "lng": 31.2357}
# Due north of VENDOR_POINT: 3.08 km in a straight line, which is an estimated 4.0 km by road.
CUSTOMER_POINT = {"lat": 30.0721, "lng": 31.2357}


@dataclass
class Actor:
    id: UUID
    phone: str
    client: httpx.AsyncClient


def encode_image(size=(400, 300), image_format="JPEG", **save_options):
    buffer = io.BytesIO()
    Image.new("RGB", size, "orange").save(buffer, image_format, **save_options)
    return buffer.getvalue()


class Factory:
    def __init__(self, app, runtime):
        self.app = app
        self.runtime = runtime
        self._sequence = itertools.count(1)

    @property
    def now(self):
        return self.runtime.clock.now()

    async def save(self, *records):
        """Insert or update the records in order, and return the first."""
        async with self.runtime.database.begin() as session:
            for record in records:
                await session.merge(record)
                await session.flush()
        return records[0]

    async def fetch_all(self, model, *conditions):
        async with self.runtime.database.read() as session:
            return (await session.exec(select(model).where(*conditions))).all()

    async def fetch(self, model, record_id):
        async with self.runtime.database.read() as session:
            return await session.get(model, record_id)

    async def update(self, model, record_id, **values):
        async with self.runtime.database.begin() as session:
            (await session.get_one(model, record_id)).sqlmodel_update(values)

    async def advance_clock(self, **duration):
        """Move the clock, then run every background job once."""
        self.runtime.clock.advance(**duration)
        await run_jobs_once(self.runtime)

    async def create_user(self, **values):
        """Return a user whose client signs each request with a fresh access token."""
        defaults = {"phone": f"+20111{next(self._sequence):07d}", "name": "Test User", "created_at": self.now}
        user = User(**defaults | values)
        login = Login(user_id=user.id, rotated_at=self.now)
        await self.save(user, login)

        def authorize(request):
            token = create_token_pair(self.runtime.settings, login, self.now).access_token
            request.headers["Authorization"] = f"Bearer {token}"
            return request

        transport = httpx.ASGITransport(self.app)
        client = httpx.AsyncClient(transport=transport, base_url=self.runtime.settings.public_url, auth=authorize)
        return Actor(user.id, user.phone, client)

    async def create_address(self, user, **values):
        defaults = {"label": "Home", "text": "Shubra Street", "building": "12", "created_at": self.now}
        return await self.save(Address(user_id=user.id, **defaults | CUSTOMER_POINT | values))

    async def create_vendor(self, owner=None, **values):
        owner = owner or await self.create_user()
        defaults = {
            "category": VendorCategory.GROCERY,
            "name_ar": "ماركت التحرير",
            "name_en": "Tahrir Market",
            "phone": "+201099999999",
            "address_text": "Tahrir Square",
            "radius_km": 8,
            "open_hours": ALWAYS_OPEN,
            "status": ApprovalStatus.APPROVED,
            "created_at": self.now,
        }
        values = defaults | VENDOR_POINT | values
        vendor = Vendor(
            owner_id=owner.id, search_text=build_search_text(values["name_ar"], values["name_en"]), **values
        )
        return await self.save(vendor, VendorStaff(vendor_id=vendor.id, user_id=owner.id))

    async def create_section(self, vendor, **values):
        number = next(self._sequence)
        defaults = {"name_ar": f"قسم {number}", "name_en": f"Section {number}", "sort_index": number}
        return await self.save(Section(vendor_id=vendor.id, **defaults | values))

    async def create_product(self, vendor, price_egp="100", section=None, **values):
        section = section or await self.create_section(vendor)
        defaults = {"name_ar": "أرز", "name_en": "Rice", "sort_index": next(self._sequence), "created_at": self.now}
        values = defaults | values
        search_text = build_search_text(values["name_ar"], values["name_en"])
        return await self.save(
            Product(
                vendor_id=vendor.id,
                section_id=section.id,
                price_egp=Decimal(price_egp),
                search_text=search_text,
                **values,
            )
        )

    async def create_captain(self, **values):
        """Return an approved captain who is offline."""
        user = await self.create_user(name="Test Captain")
        defaults = {"vehicle": Vehicle.MOTORCYCLE, "plate": "ق ط 482", "status": ApprovalStatus.APPROVED}
        await self.save(Captain(id=user.id, created_at=self.now, **defaults | values))
        return user

    async def credit_wallet(self, user, amount):
        amounts = {AccountKey(AccountKind.WALLET, user.id): Decimal(amount), PLATFORM: -Decimal(amount)}
        async with self.runtime.database.begin() as session:
            await post_transaction(session, TransactionKind.ADJUST, amounts, self.now)

    async def find_ledger_violations(self):
        async with self.runtime.database.begin() as session:
            return await find_ledger_violations(session)

    async def upload_image(self, user, purpose):
        response = await user.client.post("/images", data={"purpose": purpose}, files={"file": encode_image()})
        return response.raise_for_status().json()["id"]
