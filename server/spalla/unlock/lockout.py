"""The two limits on failed unlock attempts: per device and per client address."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.unlock.models import UnlockFailure

DEVICE_FAILURE_LIMIT = 5
LOCKOUT_DURATION = timedelta(minutes=10)
FAILURE_RETENTION = timedelta(hours=24)
# One subscriber controls a whole /64, so its addresses share a limit.
IPV6_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class Attempt:
    device_digest: str
    client_network: str
    attempt_digest: str | None


@dataclass(frozen=True)
class Allowance:
    attempts_remaining: int
    # Set exactly when `attempts_remaining` is 0.
    retry_after_s: int | None


def get_client_network(client_address: str) -> str:
    """Return the key under which failures from `client_address` are counted."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return "unknown"
    if not isinstance(address, IPv6Address):
        return str(address)
    return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))


def lock_counters(session: Session, attempt: Attempt) -> None:
    """Serialise attempts that share a device or a network, across processes, until commit."""
    for key in (attempt.device_digest, attempt.client_network):
        session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def compute_allowance(session: Session, attempt: Attempt, address_limit: int) -> Allowance:
    """Apply the stricter of the two limits, after resetting a device whose lockout has ended."""
    now = get_current_time()
    allowances = (
        _compute_device_allowance(session, attempt, now),
        _compute_network_allowance(session, attempt, address_limit, now),
    )
    return min(allowances, key=lambda item: (item.attempts_remaining, -(item.retry_after_s or 0)))


def record_failure(session: Session, attempt: Attempt) -> None:
    """Count a failure, unless it is a retry of one that is already counted."""
    earlier_failure = select(UnlockFailure.id).where(
        UnlockFailure.device_digest == attempt.device_digest,
        UnlockFailure.attempt_digest == attempt.attempt_digest,
    )
    if attempt.attempt_digest and session.scalar(earlier_failure):
        return
    session.add(
        UnlockFailure(
            device_digest=attempt.device_digest,
            client_network=attempt.client_network,
            attempt_digest=attempt.attempt_digest,
            failed_at=get_current_time(),
        )
    )


def reset_device_count(session: Session, attempt: Attempt) -> None:
    session.execute(
        update(UnlockFailure)
        .where(UnlockFailure.device_digest == attempt.device_digest)
        .values(device_digest=None)
    )


def purge_old_failures(context: AppContext) -> None:
    cutoff = get_current_time() - FAILURE_RETENTION
    with context.begin() as session:
        session.execute(delete(UnlockFailure).where(UnlockFailure.failed_at < cutoff))


def _compute_device_allowance(session: Session, attempt: Attempt, now: datetime) -> Allowance:
    failure_times = session.scalars(
        select(UnlockFailure.failed_at).where(UnlockFailure.device_digest == attempt.device_digest)
    ).all()
    if len(failure_times) < DEVICE_FAILURE_LIMIT:
        return Allowance(DEVICE_FAILURE_LIMIT - len(failure_times), None)
    if now < max(failure_times) + LOCKOUT_DURATION:
        return _create_lockout(max(failure_times), now)
    reset_device_count(session, attempt)
    return Allowance(DEVICE_FAILURE_LIMIT, None)


def _compute_network_allowance(
    session: Session, attempt: Attempt, limit: int, now: datetime
) -> Allowance:
    """Allow `limit` failures in a sliding window."""
    failure_times = session.scalars(
        select(UnlockFailure.failed_at)
        .where(
            UnlockFailure.client_network == attempt.client_network,
            UnlockFailure.failed_at > now - LOCKOUT_DURATION,
        )
        .order_by(UnlockFailure.failed_at.desc())
        .limit(limit)
    ).all()
    if len(failure_times) < limit:
        return Allowance(limit - len(failure_times), None)
    return _create_lockout(failure_times[-1], now)


def _create_lockout(started_at: datetime, now: datetime) -> Allowance:
    remaining = min(started_at + LOCKOUT_DURATION - now, LOCKOUT_DURATION)
    return Allowance(0, math.ceil(remaining.total_seconds()))
