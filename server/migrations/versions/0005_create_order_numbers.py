"""Create the order number sequence"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE order_numbers MINVALUE 1001 MAXVALUE 999999 CYCLE")
