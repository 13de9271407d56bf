"""Index products in stock"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index("ix_products_in_stock", "products", ["vendor_id"], postgresql_where=sa.text("in_stock"))
