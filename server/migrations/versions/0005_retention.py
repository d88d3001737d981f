"""Create the table of deletions, and the index of the scheduled deletion job."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "deletions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("sequence_number", sa.BigInteger, sa.Identity(), nullable=False),
        sa.Column("order_id", sa.Uuid, sa.ForeignKey("orders.id"), nullable=False, index=True),
        sa.Column("cause", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purged_at", sa.DateTime(timezone=True)),
        sa.Column("completed_at", sa.DateTime(timezone=True)),
        sa.Column("failure_count", sa.Integer, nullable=False),
        sa.Column("last_error", sa.String),
        sa.Index(
            "ix_deletions_awaiting_purge", "id", postgresql_where=sa.text("purged_at IS NULL")
        ),
    )
    op.create_index(
        "ix_orders_with_videos",
        "orders",
        ["video_delete_by"],
        postgresql_where=sa.text("stored_session_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_orders_with_videos")
    op.drop_table("deletions")
