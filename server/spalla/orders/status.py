from enum import StrEnum


class OrderStatus(StrEnum):
    """The steps of an order, in timeline order."""

    UNLOCKED = "unlocked"
    SCANNED = "scanned"
    UPLOADED = "uploaded"
    PROCESSING = "processing"
    READY_TO_PLACE = "ready_to_place"
    PLACEMENT_CONFIRMED = "placement_confirmed"
    PRINTING = "printing"
    SHIPPED = "shipped"
    DELIVERED = "delivered"

    def is_at_least(self, other: "OrderStatus") -> bool:
        timeline = list(OrderStatus)
        return timeline.index(self) >= timeline.index(other)


# An order returns to UNLOCKED for a new scan, and to READY_TO_PLACE when staff reopen it.
TRANSITIONS: dict[OrderStatus, set[OrderStatus]] = {
    OrderStatus.UNLOCKED: {OrderStatus.SCANNED},
    OrderStatus.SCANNED: {OrderStatus.UPLOADED, OrderStatus.UNLOCKED},
    OrderStatus.UPLOADED: {OrderStatus.PROCESSING, OrderStatus.UNLOCKED},
    OrderStatus.PROCESSING: {OrderStatus.READY_TO_PLACE, OrderStatus.UNLOCKED},
    OrderStatus.READY_TO_PLACE: {OrderStatus.PLACEMENT_CONFIRMED, OrderStatus.UNLOCKED},
    OrderStatus.PLACEMENT_CONFIRMED: {
        OrderStatus.PRINTING,
        OrderStatus.READY_TO_PLACE,
        OrderStatus.UNLOCKED,
    },
    OrderStatus.PRINTING: {OrderStatus.SHIPPED},
    OrderStatus.SHIPPED: {OrderStatus.DELIVERED},
    OrderStatus.DELIVERED: set(),
}
