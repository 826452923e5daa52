from datetime import timedelta

from kindpatch.core.models import get_current_time
from kindpatch.jobs import create_scheduler


async def test_each_job_runs_at_its_interval(database, settings):
    jobs = create_scheduler(database, settings).get_jobs()

    assert {job.name: job.trigger.interval for job in jobs} == {
        "delete_expired_counters": timedelta(minutes=10),
        "delete_expired_media": timedelta(hours=1),
        "delete_expired_reset_codes": timedelta(days=1),
        "delete_expired_sessions": timedelta(days=1),
        "notify_opened_releases": timedelta(seconds=3),
        "send_pending_invite_mails": timedelta(minutes=1),
        "transfer_archived_submissions": timedelta(minutes=1),
    }


async def test_each_job_is_due_at_start_up(database, settings):
    jobs = create_scheduler(database, settings).get_jobs()

    assert max(job.next_run_time for job in jobs) <= get_current_time()
