"""The published winner selection. `src/utils/drawVerification.js` repeats it on the phone."""

import hashlib
import hmac
from collections.abc import Sequence
from itertools import count
from uuid import UUID

SEED_SIZE_BYTES = 32


def hash_seed(seed: bytes) -> str:
    return hashlib.sha256(seed).hexdigest()


def compute_winning_number(
    seed: bytes, draw_id: UUID, total_entries: int, voided_ranges: Sequence[range]
) -> int | None:
    """Return the first candidate outside `voided_ranges`, or None if no number is valid."""
    if sum(len(voided_range) for voided_range in voided_ranges) >= total_entries:
        return None

    candidates = (
        compute_candidate_number(seed, draw_id, total_entries, attempt_index)
        for attempt_index in count()
    )
    return next(
        candidate
        for candidate in candidates
        if not any(candidate in voided_range for voided_range in voided_ranges)
    )


def compute_candidate_number(
    seed: bytes, draw_id: UUID, total_entries: int, attempt_index: int
) -> int:
    digest = hmac.digest(seed, f"{draw_id}:{total_entries}:{attempt_index}".encode(), "sha256")
    return int.from_bytes(digest, "big") % total_entries + 1
