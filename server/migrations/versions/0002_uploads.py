"""Create the tables of scan sessions, uploads and video downloads."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "scan_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("order_id", sa.Uuid, sa.ForeignKey("orders.id"), nullable=False),
        sa.Column("client_session_id", sa.String(64), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
        sa.Column("consent_subject", sa.String(32), nullable=False),
        sa.Column("consent_confirmed", sa.Boolean, nullable=False),
        sa.Column("consent_confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("order_id", "client_session_id"),
        sa.Index(
            "ix_scan_sessions_state_order_id",
            "state",
            "order_id",
            unique=True,
            postgresql_where=sa.text("state IN ('incomplete', 'stored')"),
        ),
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "scan_id", sa.Uuid, sa.ForeignKey("scan_sessions.id"), nullable=False, index=True
        ),
        sa.Column("pass_number", sa.Integer, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("rejection_reason", sa.String(32)),
        sa.Column("unfinished_attempt_count", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("discarded_at", sa.DateTime(timezone=True)),
        sa.Column("purged_at", sa.DateTime(timezone=True)),
        sa.Column("bytes_total", sa.BigInteger, nullable=False),
        sa.Column("sha256", sa.String(64), nullable=False),
        sa.Column("reported_duration_s", sa.Double, nullable=False),
        sa.Column("reported_coverage_pct", sa.Double, nullable=False),
        sa.Column("stored_size_bytes", sa.BigInteger),
        sa.Column("stored_sha256", sa.String(64)),
        sa.Column("measured_duration_s", sa.Double),
        sa.Column("measured_coverage_pct", sa.Double),
        sa.Column("analysed_frame_count", sa.Integer),
        sa.Index(
            "ix_uploads_unfinished",
            "id",
            postgresql_where=sa.text("status <> 'stored' AND discarded_at IS NULL"),
        ),
        sa.Index(
            "ix_uploads_awaiting_purge",
            "scan_id",
            postgresql_where=sa.text("discarded_at IS NOT NULL AND purged_at IS NULL"),
        ),
    )
    op.create_table(
        "video_downloads",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("upload_id", sa.Uuid, sa.ForeignKey("uploads.id"), nullable=False, index=True),
        sa.Column("downloaded_by", sa.String, nullable=False),
        sa.Column("downloaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_confirmed_by", sa.String),
        sa.Column("erasure_confirmed_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("video_downloads")
    op.drop_table("uploads")
    op.drop_table("scan_sessions")
