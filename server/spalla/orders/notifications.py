from uuid import UUID

from sqlalchemy import Connection, func, select
from sqlalchemy.orm import Session

ORDER_CHANGES_CHANNEL = "order_changes"


def notify_order_changed(transaction: Session | Connection, order_id: UUID) -> None:
    """Notify every API process when `transaction` commits. A rollback sends nothing."""
    transaction.execute(select(func.pg_notify(ORDER_CHANGES_CHANNEL, str(order_id))))
