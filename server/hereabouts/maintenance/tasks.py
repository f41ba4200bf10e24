from celery.schedules import crontab

from hereabouts.core.jobs import JobContext, JobRegistry
from hereabouts.maintenance.media_cleanup import delete_expired_uploads, mark_unreferenced_uploads

jobs = JobRegistry()


@jobs.schedule(crontab(hour=3, minute=40))
async def clean_up_media(context: JobContext) -> None:
    await mark_unreferenced_uploads(context.session)
    await context.session.commit()
    await delete_expired_uploads(context.session, context.settings.media_directory)
