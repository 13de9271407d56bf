"""Add indexes for search, nearest listings and admin lists"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index("ix_products_in_stock", "products", ["vendor_id"], postgresql_where=sa.text("in_stock"))
    op.create_index("ix_users_admin", "users", ["phone"], postgresql_where=sa.text("is_admin"))
    op.create_index("ix_vendors_created_at_id", "vendors", ["created_at", "id"])
    op.create_index(
        "ix_orders_open_by_creation", "orders", ["created_at", "id"], postgresql_where=sa.text("closed_at IS NULL")
    )
    op.create_index(
        "ix_listings_point", "listings", [sa.text("point(lat, lng * 0.87::double precision)")], postgresql_using="gist"
    )
