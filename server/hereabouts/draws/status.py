from datetime import datetime

from hereabouts.draws.models import DrawStatus


def get_draw_status(stored_status: DrawStatus, closes_at: datetime, now: datetime) -> DrawStatus:
    """Report `closed` from `closes_at` until the closing job has run."""
    if stored_status == DrawStatus.OPEN and now >= closes_at:
        return DrawStatus.CLOSED
    return stored_status
