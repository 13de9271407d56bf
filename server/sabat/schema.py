"""Imports every table, so that `metadata` describes the whole database."""

# ruff: noqa: F401
from sqlmodel import SQLModel

import sabat.accounts.models
import sabat.addresses.models
import sabat.admin.models
import sabat.bookings.models
import sabat.captains.models
import sabat.catalog.models
import sabat.core.database
import sabat.core.idempotency
import sabat.core.rate_limits
import sabat.core.text_search
import sabat.dispatch.models
import sabat.errands.models
import sabat.geo.models
import sabat.ledger.models
import sabat.listings.models
import sabat.media.models
import sabat.moderation.models
import sabat.notifications.models
import sabat.orders.models
import sabat.parcels.models
import sabat.payments.models
import sabat.pharmacy.models
import sabat.points.models
import sabat.ratings.models
import sabat.vendors.models

metadata = SQLModel.metadata
