import asyncio
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from vahini.jobs.claims import claim_job_run
from vahini.services.common.context import Context
from vahini.services.common.uptime import HeartbeatRecorder
from vahini.services.maps.map_loading import load_current_map
from vahini.services.notifications.outbox import send_due_messages
from vahini.services.operations.document_expiry import send_document_reminders
from vahini.services.operations.erasure import erase_due_accounts
from vahini.services.payments.checkouts import fail_overdue_checkouts
from vahini.services.payments.collection import end_overdue_collections
from vahini.services.payments.ledger_totals import total_new_lines
from vahini.services.ride_flow.cancellation import replace_unresponsive_drivers
from vahini.services.ride_flow.check_ins import request_due_selfies
from vahini.services.ride_flow.dispatch import advance_due_searches
from vahini.services.safety.checks import advance_unanswered_checks
from vahini.services.safety.incidents import escalate_unacknowledged_incidents
from vahini.services.safety.pickup_monitoring import monitor_pickups
from vahini.services.safety.trip_monitoring import monitor_trips
from vahini.services.scheduling.dispatch import dispatch_due_rides
from vahini.services.scheduling.reminders import send_due_reminders
from vahini.services.scheduling.series import extend_due_series, record_due_attendance
from vahini.services.system.retention import delete_expired_rows

Job = Callable[[Context], Awaitable[None]]

# Every worker schedules every job. A job selects its rows by deadline and must be concurrency-safe.
JOB_INTERVALS_S: dict[Job, int] = {
    advance_due_searches: 1,
    dispatch_due_rides: 1,
    send_due_reminders: 5,
    record_due_attendance: 5,
    extend_due_series: 5,
    replace_unresponsive_drivers: 5,
    fail_overdue_checkouts: 5,
    end_overdue_collections: 5,
    request_due_selfies: 5,
    send_document_reminders: 60,
    total_new_lines: 60,
    monitor_pickups: 5,
    monitor_trips: 1,
    advance_unanswered_checks: 1,
    escalate_unacknowledged_incidents: 1,
    send_due_messages: 1,
    load_current_map: 5,
    erase_due_accounts: 600,
    delete_expired_rows: 600,
}
# A search without candidates stays due, so every worker would repeat it in each interval.
CLAIMED_JOBS = {advance_due_searches}
HEARTBEAT_INTERVAL_S = 1


class JobRunner:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._scheduler = AsyncIOScheduler()
        # The heartbeat is first, because run_all_jobs runs the jobs that read it afterwards.
        self._intervals_s: dict[Job, int] = {
            HeartbeatRecorder().record_heartbeat: HEARTBEAT_INTERVAL_S,
            **JOB_INTERVALS_S,
        }
        self._locks = {job: asyncio.Lock() for job in self._intervals_s}

    def start_schedule(self) -> None:
        """Each job starts at its own fraction of a second, so that they do not run in a burst."""
        now = datetime.now(UTC)
        for index, (job, interval_s) in enumerate(self._intervals_s.items()):
            self._scheduler.add_job(
                self.run_scheduled_job,
                "interval",
                [job],
                name=job.__name__,
                seconds=interval_s,
                start_date=now + timedelta(seconds=index / len(self._intervals_s)),
                misfire_grace_time=None,
            )
        self._scheduler.start()

    async def stop_schedule(self) -> None:
        """Let running jobs finish first: shutting the scheduler down cancels them."""
        self._scheduler.pause()
        for lock in self._locks.values():
            await lock.acquire()
        self._scheduler.shutdown()

    async def run_all_jobs(self) -> None:
        for job in self._intervals_s:
            async with self._locks[job]:
                await job(self._context)

    async def run_scheduled_job(self, job: Job) -> None:
        async with self._locks[job]:
            if job not in CLAIMED_JOBS or await claim_job_run(
                self._context, job.__name__, self._intervals_s[job]
            ):
                await job(self._context)
