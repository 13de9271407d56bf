"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_different_parties")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint("blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "geo_imports",
        sa.Column("graph_directory_name", sa.String(), nullable=False),
        sa.Column("file_sha256", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("graph_directory_name", name=op.f("pk_geo_imports")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(op.f("ix_idempotency_records_created_at"), "idempotency_records", ["created_at"], unique=False)
    op.create_table(
        "imported_places",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "GOVERNORATE", "TOWN", "DISTRICT", "NEIGHBOURHOOD", "LANDMARK", "STREET", "HOUSE", name="placekind"
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("prominence", sa.Float(), nullable=False),
        sa.Column("name_word_count", sa.Integer(), nullable=False),
        sa.Column("house_number", sa.String(), nullable=True),
        sa.Column("lexemes", postgresql.TSVECTOR(), nullable=False),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("detail_ar", sa.String(), nullable=False),
        sa.Column("detail_en", sa.String(), nullable=False),
        sa.Column("search_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imported_places")),
    )
    op.create_index(op.f("ix_imported_places_kind_lat_lng"), "imported_places", ["kind", "lat", "lng"], unique=False)
    op.create_index(
        op.f("ix_imported_places_lexemes"), "imported_places", ["lexemes"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "ledger_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("WALLET", "VENDOR", "CAPTAIN", "ESCROW", "CARD_CLEARING", "BANK", "PLATFORM", name="accountkind"),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("balance", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.CheckConstraint("kind <> 'WALLET' OR balance >= 0", name=op.f("ck_ledger_accounts_wallet_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_accounts")),
        sa.UniqueConstraint("kind", "owner_id", name=op.f("uq_ledger_accounts_kind_owner_id")),
    )
    op.create_table(
        "ledger_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "TOPUP",
                "PAYMENT",
                "REFUND",
                "ADJUST",
                "ERRAND_SETTLE",
                "SETTLEMENT",
                "DEPOSIT",
                "PAYOUT",
                name="transactionkind",
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_transactions")),
    )
    op.create_index(op.f("ix_ledger_transactions_order_id"), "ledger_transactions", ["order_id"], unique=False)
    op.create_table(
        "place_words",
        sa.Column("spelling_key", sa.String(), nullable=False),
        sa.Column("word", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("spelling_key", "word", name=op.f("pk_place_words")),
    )
    op.create_table(
        "queued_sms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("text_ar", sa.String(), nullable=False),
        sa.Column("text_en", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_sms")),
    )
    op.create_index(op.f("ix_queued_sms_next_attempt_at"), "queued_sms", ["next_attempt_at"], unique=False)
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "search_terms",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("term", sa.String(), nullable=False),
        sa.Column("keys", postgresql.ARRAY(sa.String()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_terms")),
    )
    op.create_index(
        op.f("ix_search_terms_keys"),
        "search_terms",
        ["keys"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_search_terms_term"), "search_terms", ["term"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("locale", sa.Enum("AR", "EN", name="locale"), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("deleted = (phone IS NULL)", name=op.f("ck_users_phone_erased_on_deletion")),
        sa.CheckConstraint("points >= 0", name=op.f("ck_users_points_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("district_ar", sa.String(), nullable=False),
        sa.Column("district_en", sa.String(), nullable=False),
        sa.Column("building", sa.String(), nullable=False),
        sa.Column("floor", sa.String(), nullable=False),
        sa.Column("apt", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("recipient_name", sa.String(), nullable=False),
        sa.Column("recipient_phone", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "GRANT_ADMIN",
                "REVOKE_ADMIN",
                "READ_IMAGE",
                "REVIEW_VENDOR",
                "REVIEW_CAPTAIN",
                "SET_COMMISSION",
                "REASSIGN_ORDER",
                "CANCEL_ORDER",
                "RESOLVE_DISPUTE",
                "ADJUST_BALANCE",
                "RECORD_DEPOSIT",
                "RECORD_PAYOUT",
                "HIDE_CONTENT",
                "SHOW_CONTENT",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_audit_entries_admin_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_audit_entries_target_id"), "audit_entries", ["target_id"], unique=False)
    op.create_table(
        "chronic_medicines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("last_ordered", sa.Date(), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("interval_days > 0", name=op.f("ck_chronic_medicines_interval_positive")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chronic_medicines_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chronic_medicines")),
    )
    op.create_index(
        op.f("ix_chronic_medicines_reminder_due_at"), "chronic_medicines", ["reminder_due_at"], unique=False
    )
    op.create_index(op.f("ix_chronic_medicines_user_id"), "chronic_medicines", ["user_id"], unique=False)
    op.create_table(
        "content_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.Enum("LISTING", "RATING", name="reporttargettype"), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("SCAM", "OFFENSIVE", "PROHIBITED", "MISLEADING", "OTHER", name="reportreason"),
            nullable=False,
        ),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_content_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_reports")),
        sa.UniqueConstraint("target_id", "reporter_id", name=op.f("uq_content_reports_target_id_reporter_id")),
    )
    op.create_index(op.f("ix_content_reports_reporter_id"), "content_reports", ["reporter_id"], unique=False)
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "PRODUCT", "VENDOR", "LISTING", "PRESCRIPTION", "RECEIPT", "DOCUMENT", "BOOKING", name="imagepurpose"
            ),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_images_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(op.f("ix_images_expires_at"), "images", ["expires_at"], unique=False)
    op.create_index(op.f("ix_images_owner_id"), "images", ["owner_id"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_ledger_entries_not_zero")),
        sa.ForeignKeyConstraint(["account_id"], ["ledger_accounts.id"], name=op.f("fk_ledger_entries_account_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["ledger_transactions.id"], name=op.f("fk_ledger_entries_transaction_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_account_id_created_at_id"),
        "ledger_entries",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_ledger_entries_transaction_id"), "ledger_entries", ["transaction_id"], unique=False)
    op.create_table(
        "logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_logins_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logins")),
    )
    op.create_index(op.f("ix_logins_user_id"), "logins", ["user_id"], unique=False)
    op.create_table(
        "muted_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "ORDERS",
                "PRESCRIPTIONS",
                "BOOKINGS",
                "LISTINGS",
                "WALLET",
                "WORK",
                "ACCOUNT",
                name="notificationcategory",
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_categories_user_id")),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_muted_categories")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "ORDERS",
                "PRESCRIPTIONS",
                "BOOKINGS",
                "LISTINGS",
                "WALLET",
                "WORK",
                "ACCOUNT",
                name="notificationcategory",
            ),
            nullable=False,
        ),
        sa.Column(
            "target",
            sa.Enum(
                "ACCOUNT",
                "BOOKING",
                "CAPTAIN_EARNINGS",
                "CAPTAIN_JOB",
                "CHRONIC_MEDICINES",
                "INQUIRY",
                "ORDER",
                "PRESCRIPTION_REQUEST",
                "VENDOR_BOOKING",
                "VENDOR_ORDER",
                "VENDOR_PRESCRIPTION_REQUEST",
                "WALLET",
                name="notificationtarget",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("vendor_id", sa.Uuid(), nullable=True),
        sa.Column("title_ar", sa.String(), nullable=False),
        sa.Column("title_en", sa.String(), nullable=False),
        sa.Column("body_ar", sa.String(), nullable=False),
        sa.Column("body_en", sa.String(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_push_pending",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_push_pending"),
    )
    op.create_index(
        "ix_notifications_unread", "notifications", ["user_id"], unique=False, postgresql_where=sa.text("NOT is_read")
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"), "notifications", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "captains",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle", sa.Enum("MOTORCYCLE", "BICYCLE", "CAR", name="vehicle"), nullable=False),
        sa.Column("plate", sa.String(), nullable=False),
        sa.Column("id_image_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status", sa.Enum("PENDING", "APPROVED", "REJECTED", "SUSPENDED", name="approvalstatus"), nullable=False
        ),
        sa.Column("status_reason", sa.String(), nullable=False),
        sa.Column("is_online", sa.Boolean(), nullable=False),
        sa.Column("rating_avg", sa.Float(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["users.id"], name=op.f("fk_captains_id")),
        sa.ForeignKeyConstraint(["id_image_id"], ["images.id"], name=op.f("fk_captains_id_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_captains")),
    )
    op.create_index(op.f("ix_captains_id_image_id"), "captains", ["id_image_id"], unique=False)
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("login_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Enum("ANDROID", "IOS", name="deviceplatform"), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_id"], ["logins.id"], name=op.f("fk_device_tokens_login_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(op.f("ix_device_tokens_login_id"), "device_tokens", ["login_id"], unique=False)
    op.create_table(
        "vendors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("FOOD", "GROCERY", "PHARMACY", "STORE", "MEDICAL", "RENTAL", name="vendorcategory"),
            nullable=False,
        ),
        sa.Column("tags", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("address_text", sa.String(), nullable=False),
        sa.Column("district_ar", sa.String(), nullable=False),
        sa.Column("district_en", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("radius_km", sa.Float(), nullable=False),
        sa.Column("open_hours", postgresql.JSONB(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column("preparation_minutes", sa.Integer(), nullable=False),
        sa.Column("illustration", sa.String(), nullable=True),
        sa.Column("logo_image_id", sa.Uuid(), nullable=True),
        sa.Column("cover_image_id", sa.Uuid(), nullable=True),
        sa.Column("licence_image_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status", sa.Enum("PENDING", "APPROVED", "REJECTED", "SUSPENDED", name="approvalstatus"), nullable=False
        ),
        sa.Column("status_reason", sa.String(), nullable=False),
        sa.Column("commission_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("rating_avg", sa.Float(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("commission_rate BETWEEN 0 AND 1", name=op.f("ck_vendors_commission_rate_range")),
        sa.CheckConstraint("radius_km > 0", name=op.f("ck_vendors_radius_positive")),
        sa.ForeignKeyConstraint(["cover_image_id"], ["images.id"], name=op.f("fk_vendors_cover_image_id")),
        sa.ForeignKeyConstraint(["licence_image_id"], ["images.id"], name=op.f("fk_vendors_licence_image_id")),
        sa.ForeignKeyConstraint(["logo_image_id"], ["images.id"], name=op.f("fk_vendors_logo_image_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_vendors_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vendors")),
    )
    op.create_index(op.f("ix_vendors_owner_id"), "vendors", ["owner_id"], unique=False)
    op.create_index(
        "ix_vendors_search_words",
        "vendors",
        [sa.literal_column("array_to_tsvector(string_to_array(search_text::text, ' '::text))")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("CLINIC", "LAB", "RADIOLOGY", "CONSULTATION", name="bookingkind"), nullable=False),
        sa.Column(
            "specialty",
            sa.Enum(
                "INTERNAL_MEDICINE",
                "PEDIATRICS",
                "GYNECOLOGY",
                "DERMATOLOGY",
                "DENTISTRY",
                "ORTHOPEDICS",
                "CARDIOLOGY",
                "ENT",
                "OPHTHALMOLOGY",
                "NEUROLOGY",
                "PSYCHIATRY",
                "NUTRITION",
                "PHYSIOTHERAPY",
                name="specialty",
            ),
            nullable=True,
        ),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("price_egp", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("slot_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("at_home", sa.Boolean(), nullable=False),
        sa.Column("address", postgresql.JSONB(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("symptoms", sa.String(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status", sa.Enum("REQUESTED", "CONFIRMED", "DONE", "CANCELLED", name="bookingstatus"), nullable=False
        ),
        sa.Column(
            "cancellation_cause",
            sa.Enum("CUSTOMER", "VENDOR", "UNCONFIRMED", name="bookingcancellationcause"),
            nullable=True,
        ),
        sa.Column("cancellation_reason", sa.String(), nullable=False),
        sa.Column("is_reminder_sent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_bookings_customer_id")),
        sa.ForeignKeyConstraint(["image_id"], ["images.id"], name=op.f("fk_bookings_image_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_bookings_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        "ix_bookings_active",
        "bookings",
        ["slot_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('REQUESTED', 'CONFIRMED')"),
    )
    op.create_index(op.f("ix_bookings_customer_id"), "bookings", ["customer_id"], unique=False)
    op.create_index(op.f("ix_bookings_image_id"), "bookings", ["image_id"], unique=False)
    op.create_index(op.f("ix_bookings_vendor_id_slot_at"), "bookings", ["vendor_id", "slot_at"], unique=False)
    op.create_table(
        "captain_locations",
        sa.Column("captain_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("heading", sa.Float(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["captain_id"], ["captains.id"], name=op.f("fk_captain_locations_captain_id")),
        sa.PrimaryKeyConstraint("captain_id", name=op.f("pk_captain_locations")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("CAR", "PROPERTY", "USED", name="listingkind"), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("price_egp", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("period", sa.Enum("ONCE", "DAY", "MONTH", name="listingperiod"), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("district_ar", sa.String(), nullable=False),
        sa.Column("district_en", sa.String(), nullable=False),
        sa.Column("status", sa.Enum("ACTIVE", "RESERVED", "CLOSED", name="listingstatus"), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(kind = 'USED') = (period = 'ONCE')", name=op.f("ck_listings_rental_has_period")),
        sa.CheckConstraint("(kind = 'USED') = (vendor_id IS NULL)", name=op.f("ck_listings_rental_has_vendor")),
        sa.CheckConstraint("price_egp > 0", name=op.f("ck_listings_price_positive")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_listings_owner_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_listings_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index(op.f("ix_listings_created_at_id"), "listings", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_listings_owner_id"), "listings", ["owner_id"], unique=False)
    op.create_index(op.f("ix_listings_price_egp_id"), "listings", ["price_egp", "id"], unique=False)
    op.create_index(
        "ix_listings_search_words",
        "listings",
        [sa.literal_column("array_to_tsvector(string_to_array(search_text::text, ' '::text))")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(op.f("ix_listings_vendor_id"), "listings", ["vendor_id"], unique=False)
    op.create_table(
        "medical_services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("CLINIC", "LAB", "RADIOLOGY", "CONSULTATION", name="bookingkind"), nullable=False),
        sa.Column(
            "specialty",
            sa.Enum(
                "INTERNAL_MEDICINE",
                "PEDIATRICS",
                "GYNECOLOGY",
                "DERMATOLOGY",
                "DENTISTRY",
                "ORTHOPEDICS",
                "CARDIOLOGY",
                "ENT",
                "OPHTHALMOLOGY",
                "NEUROLOGY",
                "PSYCHIATRY",
                "NUTRITION",
                "PHYSIOTHERAPY",
                name="specialty",
            ),
            nullable=True,
        ),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("price_egp", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("has_home_visit", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_medical_services_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medical_services")),
    )
    op.create_index(op.f("ix_medical_services_vendor_id"), "medical_services", ["vendor_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("type", sa.Enum("VENDOR", "PRESCRIPTION", "PARCEL", "ERRAND", name="ordertype"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "PLACED", "ACCEPTED", "PREPARING", "READY", "PICKED_UP", "DELIVERED", "CANCELLED", name="orderstatus"
            ),
            nullable=False,
        ),
        sa.Column("transitions", postgresql.JSONB(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=True),
        sa.Column("vendor", postgresql.JSONB(), nullable=True),
        sa.Column("captain_id", sa.Uuid(), nullable=True),
        sa.Column("is_job_active", sa.Boolean(), nullable=False),
        sa.Column("pickup", postgresql.JSONB(), nullable=True),
        sa.Column("dropoff", postgresql.JSONB(), nullable=False),
        sa.Column("distance_km", sa.Numeric(precision=6, scale=1), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("prescription_image_ids", postgresql.JSONB(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("delivery_fee", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("parcel_surcharge", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("service_fee", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("points_used", sa.Integer(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("commission_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("vendor_earning", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("captain_earning", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("payment_method", sa.Enum("CASH", "CARD", "WALLET", name="paymentmethod"), nullable=False),
        sa.Column(
            "payment_status",
            sa.Enum("PENDING", "PAID", "REFUNDED", "FAILED", name="orderpaymentstatus"),
            nullable=False,
        ),
        sa.Column("cash_due", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("card_due", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("banknote", sa.Integer(), nullable=True),
        sa.Column("preparation_minutes", sa.Integer(), nullable=False),
        sa.Column("eta_min", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_card_failure_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("release_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_vendor_reminded", sa.Boolean(), nullable=False),
        sa.Column("promised_ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dispatch_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("captain_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("receipt_pending_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "deadline_kind",
            sa.Enum(
                "PAYMENT",
                "RELEASE",
                "VENDOR_REMINDER",
                "VENDOR_ANSWER",
                "PREPARATION",
                "CAPTAIN_SEARCH",
                "CAPTAIN_POSITION",
                "RECEIPT_APPROVAL",
                "CAPTAIN_STEP",
                name="deadlinekind",
            ),
            nullable=True,
        ),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "captain_id IS NOT NULL OR NOT is_job_active", name=op.f("ck_orders_active_job_has_captain")
        ),
        sa.CheckConstraint(
            "cash_due >= 0 AND card_due >= 0 AND cash_due + card_due <= total", name=op.f("ck_orders_amounts_due")
        ),
        sa.CheckConstraint(
            "total = subtotal + delivery_fee + parcel_surcharge + service_fee - discount", name=op.f("ck_orders_total")
        ),
        sa.ForeignKeyConstraint(["captain_id"], ["captains.id"], name=op.f("fk_orders_captain_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_orders_customer_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_orders_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        "ix_orders_active_job", "orders", ["captain_id"], unique=True, postgresql_where=sa.text("is_job_active")
    )
    op.create_index(
        op.f("ix_orders_captain_id_closed_at"),
        "orders",
        ["captain_id", "closed_at"],
        unique=False,
        postgresql_where=sa.text("captain_earning IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_captain_id_created_at_id"), "orders", ["captain_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_orders_customer_id_created_at_id"), "orders", ["customer_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_orders_deadline",
        "orders",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_open", "orders", ["vendor_id"], unique=False, postgresql_where=sa.text("closed_at IS NULL")
    )
    op.create_index(
        op.f("ix_orders_vendor_id_closed_at"),
        "orders",
        ["vendor_id", "closed_at"],
        unique=False,
        postgresql_where=sa.text("vendor_earning IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_vendor_id_created_at_id"), "orders", ["vendor_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_sections_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sections")),
        sa.UniqueConstraint("vendor_id", "name_ar", name=op.f("uq_sections_vendor_id_name_ar")),
    )
    op.create_index(
        op.f("ix_sections_vendor_id_sort_index_id"), "sections", ["vendor_id", "sort_index", "id"], unique=False
    )
    op.create_table(
        "slot_schedules",
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("hours", postgresql.JSONB(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("blocked_days", postgresql.JSONB(), nullable=False),
        sa.Column("generated_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_slot_schedules_vendor_id")),
        sa.PrimaryKeyConstraint("vendor_id", name=op.f("pk_slot_schedules")),
    )
    op.create_table(
        "slots",
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked_count", sa.Integer(), nullable=False),
        sa.Column("excess_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("booked_count BETWEEN 0 AND capacity + excess_count", name=op.f("ck_slots_within_capacity")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_slots_vendor_id")),
        sa.PrimaryKeyConstraint("vendor_id", "starts_at", name=op.f("pk_slots")),
    )
    op.create_table(
        "vendor_staff",
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_vendor_staff_user_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_vendor_staff_vendor_id")),
        sa.PrimaryKeyConstraint("vendor_id", "user_id", name=op.f("pk_vendor_staff")),
    )
    op.create_index(op.f("ix_vendor_staff_user_id"), "vendor_staff", ["user_id"], unique=False)
    op.create_table(
        "disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reporter_role",
            sa.Enum("CUSTOMER", "VENDOR", "CAPTAIN", "ADMIN", "SYSTEM", name="actorrole"),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "NOBODY_AT_DOOR",
                "GOODS_REFUSED",
                "MISSING_ITEMS",
                "DAMAGED_ITEMS",
                "NOT_DELIVERED",
                "OTHER",
                "RECEIPT_TIMEOUT",
                "CAPTAIN_TIMEOUT",
                name="disputereason",
            ),
            nullable=False,
        ),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("outcome", sa.Enum("COMPLETED", "CANCELLED", name="disputeoutcome"), nullable=True),
        sa.Column("refund_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("resolution_note", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_disputes_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_disputes")),
    )
    op.create_index(
        "ix_disputes_open", "disputes", ["order_id"], unique=True, postgresql_where=sa.text("outcome IS NULL")
    )
    op.create_index(op.f("ix_disputes_order_id"), "disputes", ["order_id"], unique=False)
    op.create_table(
        "errands",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("request_text", sa.String(), nullable=False),
        sa.Column("store_text", sa.String(), nullable=False),
        sa.Column("budget_egp", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("receipt_image_id", sa.Uuid(), nullable=True),
        sa.Column("actual_cost_egp", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column(
            "receipt_status", sa.Enum("AWAITING_APPROVAL", "DECLINED", "ACCEPTED", name="receiptstatus"), nullable=True
        ),
        sa.CheckConstraint(
            "(receipt_status IS NULL) = (actual_cost_egp IS NULL)", name=op.f("ck_errands_receipt_has_amount")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_errands_order_id")),
        sa.ForeignKeyConstraint(["receipt_image_id"], ["images.id"], name=op.f("fk_errands_receipt_image_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_errands")),
    )
    op.create_index(op.f("ix_errands_receipt_image_id"), "errands", ["receipt_image_id"], unique=False)
    op.create_table(
        "inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("has_owner_replied", sa.Boolean(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("customer_unread_count", sa.Integer(), nullable=False),
        sa.Column("owner_unread_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_inquiries_customer_id")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_inquiries_listing_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inquiries")),
        sa.UniqueConstraint("listing_id", "customer_id", name=op.f("uq_inquiries_listing_id_customer_id")),
    )
    op.create_index(op.f("ix_inquiries_customer_id"), "inquiries", ["customer_id"], unique=False)
    op.create_table(
        "job_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("captain_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("PENDING", "ACCEPTED", "SKIPPED", "EXPIRED", "WITHDRAWN", name="jobofferstatus"),
            nullable=False,
        ),
        sa.Column("approach_distance_km", sa.Float(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["captain_id"], ["captains.id"], name=op.f("fk_job_offers_captain_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_job_offers_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_offers")),
    )
    op.create_index(op.f("ix_job_offers_order_id"), "job_offers", ["order_id"], unique=False)
    op.create_index(
        "ix_job_offers_pending_captain",
        "job_offers",
        ["captain_id"],
        unique=True,
        postgresql_where=sa.text("status = 'PENDING'"),
    )
    op.create_index(
        "ix_job_offers_pending_order",
        "job_offers",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("status = 'PENDING'"),
    )
    op.create_table(
        "listing_photos",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_listing_photos_image_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_listing_photos_listing_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("listing_id", "sort_index", name=op.f("pk_listing_photos")),
    )
    op.create_index(op.f("ix_listing_photos_image_id"), "listing_photos", ["image_id"], unique=False)
    op.create_table(
        "parcels",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("size", sa.Enum("S", "M", "L", name="parcelsize"), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=5, scale=3), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("role", sa.Enum("SENDER", "RECEIVER", name="parcelrole"), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_parcels_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_parcels")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("method", sa.Enum("CASH", "CARD", "WALLET", name="paymentmethod"), nullable=False),
        sa.Column(
            "status", sa.Enum("PENDING", "PAID", "DECLINED", "TIMED_OUT", "VOID", name="paymentstatus"), nullable=False
        ),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("refunded_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("status = 'PAID' OR refunded_amount = 0", name=op.f("ck_payments_only_paid_is_refunded")),
        sa.CheckConstraint("amount > 0 AND refunded_amount BETWEEN 0 AND amount", name=op.f("ck_payments_amounts")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payments_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        "ix_payments_next_check",
        "payments",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_order_id"), "payments", ["order_id"], unique=False)
    op.create_index(op.f("ix_payments_user_id"), "payments", ["user_id"], unique=False)
    op.create_table(
        "points_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Enum("EARNED", "REDEEMED", "RETURNED", name="pointsreason"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_points_transactions_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_points_transactions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_transactions")),
    )
    op.create_index(
        op.f("ix_points_transactions_user_id_created_at_id"),
        "points_transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "prescription_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("OPEN", "OFFERED", "ACCEPTED", "EXPIRED", "CANCELLED", name="prescriptionrequeststatus"),
            nullable=False,
        ),
        sa.Column("image_ids", postgresql.JSONB(), nullable=False),
        sa.Column("medicine_names", sa.String(), nullable=False),
        sa.Column("barcode", sa.String(), nullable=True),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("dropoff", postgresql.JSONB(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'ACCEPTED') = (order_id IS NOT NULL)", name=op.f("ck_prescription_requests_accepted_has_order")
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_prescription_requests_customer_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_prescription_requests_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prescription_requests")),
        sa.UniqueConstraint("order_id", name=op.f("uq_prescription_requests_order_id")),
    )
    op.create_index(
        op.f("ix_prescription_requests_customer_id_created_at_id"),
        "prescription_requests",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_prescription_requests_open",
        "prescription_requests",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'OPEN'"),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("description_ar", sa.String(), nullable=False),
        sa.Column("description_en", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("price_egp", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("sale_unit", sa.Enum("PIECE", "BOX", "STRIP", "QUARTER_KG", "KG", name="saleunit"), nullable=False),
        sa.Column("barcode", sa.String(), nullable=True),
        sa.Column("options", postgresql.JSONB(), nullable=False),
        sa.Column("in_stock", sa.Boolean(), nullable=False),
        sa.Column("requires_prescription", sa.Boolean(), nullable=False),
        sa.Column("illustration", sa.String(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("rating_avg", sa.Float(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price_egp > 0", name=op.f("ck_products_price_positive")),
        sa.ForeignKeyConstraint(["image_id"], ["images.id"], name=op.f("fk_products_image_id")),
        sa.ForeignKeyConstraint(["section_id"], ["sections.id"], name=op.f("fk_products_section_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_products_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("vendor_id", "barcode", name=op.f("uq_products_vendor_id_barcode")),
    )
    op.create_index(op.f("ix_products_image_id"), "products", ["image_id"], unique=False)
    op.create_index(
        "ix_products_search_words",
        "products",
        [sa.literal_column("array_to_tsvector(string_to_array(search_text::text, ' '::text))")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("ix_products_section_id_sort_index_id"), "products", ["section_id", "sort_index", "id"], unique=False
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.Enum("VENDOR", "PRODUCT", "CAPTAIN", name="ratingtargettype"), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars_range")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_ratings_author_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_ratings_order_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_ratings_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint(
            "order_id", "target_type", "target_id", name=op.f("uq_ratings_order_id_target_type_target_id")
        ),
    )
    op.create_index(op.f("ix_ratings_author_id"), "ratings", ["author_id"], unique=False)
    op.create_index(op.f("ix_ratings_target_id"), "ratings", ["target_id"], unique=False)
    op.create_index(
        op.f("ix_ratings_vendor_id_created_at_id"), "ratings", ["vendor_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "card_refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_card_refunds_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_refunds")),
    )
    op.create_index(op.f("ix_card_refunds_next_attempt_at"), "card_refunds", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_card_refunds_payment_id"), "card_refunds", ["payment_id"], unique=False)
    op.create_table(
        "listing_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inquiry_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=True),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("period", sa.Enum("ONCE", "DAY", "MONTH", name="listingperiod"), nullable=False),
        sa.Column("period_count", sa.Integer(), nullable=False),
        sa.Column("total_egp", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum("PENDING", "ACCEPTED", "DECLINED", "CANCELLED", "EXPIRED", name="listingrequeststatus"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("listing_id"), "="),
            (sa.text("daterange(starts_on, ends_on)"), "&&"),
            where=sa.text("status = 'ACCEPTED'"),
            using="gist",
            name="ex_listing_requests_accepted_dates",
        ),
        sa.ForeignKeyConstraint(
            ["inquiry_id"], ["inquiries.id"], name=op.f("fk_listing_requests_inquiry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_listing_requests_listing_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listing_requests")),
    )
    op.create_index(op.f("ix_listing_requests_inquiry_id"), "listing_requests", ["inquiry_id"], unique=False)
    op.create_index(op.f("ix_listing_requests_listing_id"), "listing_requests", ["listing_id"], unique=False)
    op.create_index(
        "ix_listing_requests_pending",
        "listing_requests",
        ["inquiry_id"],
        unique=True,
        postgresql_where=sa.text("status = 'PENDING'"),
    )
    op.create_table(
        "prescription_invitations",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("distance_km", sa.Numeric(precision=6, scale=1), nullable=False),
        sa.Column("is_declined", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["pharmacy_id"], ["vendors.id"], name=op.f("fk_prescription_invitations_pharmacy_id")),
        sa.ForeignKeyConstraint(
            ["request_id"], ["prescription_requests.id"], name=op.f("fk_prescription_invitations_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "pharmacy_id", name=op.f("pk_prescription_invitations")),
    )
    op.create_index(
        op.f("ix_prescription_invitations_pharmacy_id"), "prescription_invitations", ["pharmacy_id"], unique=False
    )
    op.create_table(
        "prescription_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("PENDING", "ACCEPTED", "DECLINED", "WITHDRAWN", "EXPIRED", name="prescriptionofferstatus"),
            nullable=False,
        ),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("is_current OR status <> 'PENDING'", name=op.f("ck_prescription_offers_pending_is_current")),
        sa.CheckConstraint("total > 0", name=op.f("ck_prescription_offers_total_positive")),
        sa.ForeignKeyConstraint(["pharmacy_id"], ["vendors.id"], name=op.f("fk_prescription_offers_pharmacy_id")),
        sa.ForeignKeyConstraint(
            ["request_id"], ["prescription_requests.id"], name=op.f("fk_prescription_offers_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prescription_offers")),
    )
    op.create_index(
        "ix_prescription_offers_accepted",
        "prescription_offers",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("status = 'ACCEPTED'"),
    )
    op.create_index(
        "ix_prescription_offers_current",
        "prescription_offers",
        ["request_id", "pharmacy_id"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_index(
        "ix_prescription_offers_pending",
        "prescription_offers",
        ["valid_until"],
        unique=False,
        postgresql_where=sa.text("status = 'PENDING'"),
    )
    op.create_index(op.f("ix_prescription_offers_request_id"), "prescription_offers", ["request_id"], unique=False)
    op.create_table(
        "inquiry_messages",
        sa.Column("inquiry_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("side", sa.Enum("CUSTOMER", "OWNER", name="inquiryside"), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column(
            "request_status",
            sa.Enum("PENDING", "ACCEPTED", "DECLINED", "CANCELLED", "EXPIRED", name="listingrequeststatus"),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inquiry_id"], ["inquiries.id"], name=op.f("fk_inquiry_messages_inquiry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["listing_requests.id"], name=op.f("fk_inquiry_messages_request_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("inquiry_id", "number", name=op.f("pk_inquiry_messages")),
    )
    op.create_index(op.f("ix_inquiry_messages_request_id"), "inquiry_messages", ["request_id"], unique=False)
