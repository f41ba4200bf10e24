from celery.schedules import crontab
from sqlalchemy import delete, exists, or_

from hereabouts.auth.models import RefreshToken, TokenFamily
from hereabouts.auth.refresh_tokens import REFRESH_TOKEN_LIFETIME
from hereabouts.core.jobs import JobContext, JobRegistry
from hereabouts.core.time import get_current_time

jobs = JobRegistry()


@jobs.schedule(crontab(hour=3, minute=10))
async def delete_expired_tokens(context: JobContext) -> None:
    now = get_current_time()
    await context.session.execute(delete(RefreshToken).where(RefreshToken.expires_at <= now))
    is_expired = (TokenFamily.created_at <= now - REFRESH_TOKEN_LIFETIME) & ~exists().where(
        RefreshToken.family_id == TokenFamily.id
    )
    await context.session.execute(
        delete(TokenFamily).where(or_(TokenFamily.revoked_at.is_not(None), is_expired))
    )
