"""Create the tables of orders, unlock failures and staff API keys."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("order_reference", sa.String(64), unique=True),
        sa.Column("email", sa.String(254), nullable=False),
        sa.Column("instrument", sa.String(32), nullable=False),
        sa.Column("size", sa.String(8), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True)),
        sa.Column("status", sa.String(32), nullable=False, index=True),
        sa.Column("status_dates", JSONB, nullable=False),
        sa.Column("stored_session_id", sa.String(64)),
        sa.Column("rescan_reason", sa.String),
        sa.Column("scanned_at", sa.DateTime(timezone=True)),
        sa.Column("delivered_at", sa.DateTime(timezone=True)),
        sa.Column(
            "video_delete_by",
            sa.Date,
            sa.Computed(
                "COALESCE((delivered_at AT TIME ZONE 'UTC')::date + 90,"
                " (scanned_at AT TIME ZONE 'UTC')::date + 180)",
                persisted=True,
            ),
            index=True,
        ),
        sa.Column("code_digest", sa.String(64), nullable=False, unique=True),
        sa.Column("code_hash", sa.String, nullable=False),
        sa.Column("device_digest", sa.String(64)),
        sa.Column("token_version", sa.Integer, nullable=False),
    )
    op.create_table(
        "unlock_failures",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("device_digest", sa.String(64), index=True),
        sa.Column("client_network", sa.String(64), nullable=False),
        sa.Column("attempt_digest", sa.String(64)),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Index("ix_unlock_failures_client_network_failed_at", "client_network", "failed_at"),
    )
    op.create_table(
        "api_keys",
        sa.Column("name", sa.String(64), primary_key=True),
        sa.Column("key_digest", sa.String(64), nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("api_keys")
    op.drop_table("unlock_failures")
    op.drop_table("orders")
