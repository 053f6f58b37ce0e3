import asyncio
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from marvento.scheduler import Job, JobRun, run_job_once
from tests.polling import wait_until

# Long enough that no test crosses an interval boundary.
INTERVAL = timedelta(days=36500)


@pytest.fixture
def runs():
    return []


@pytest.fixture
def job(runs):
    async def record_run(context):
        runs.append(context)
        await asyncio.sleep(0.05)

    return Job(record_run, INTERVAL)


def test_concurrent_workers_run_a_job_once(job, runs, context, run_async):
    async def run_concurrently():
        await asyncio.gather(*(run_job_once(job, context) for _ in range(4)))

    run_async(run_concurrently)

    assert len(runs) == 1


def test_later_worker_skips_a_job_that_ran_in_this_interval(job, runs, context, run_async):
    run_async(run_job_once, job, context)

    run_async(run_job_once, job, context)

    assert len(runs) == 1


def test_job_runs_again_in_the_next_interval(job, runs, context, run_async, db):
    run_async(run_job_once, job, context)
    db.get(JobRun, job.name).interval_start -= INTERVAL
    db.commit()

    run_async(run_job_once, job, context)

    assert len(runs) == 2


def test_failed_job_is_not_recorded_as_run(context, run_async, db):
    async def raise_error(_context):
        raise RuntimeError("job failed")

    with pytest.raises(RuntimeError, match="job failed"):
        run_async(run_job_once, Job(raise_error, INTERVAL), context)

    assert db.get(JobRun, "raise_error") is None


def test_jobs_run_at_start_up(app, context, job, runs, monkeypatch):
    monkeypatch.setattr("marvento.app.JOBS", [job])
    context.settings.jobs_enabled = True

    with TestClient(app):
        wait_until(lambda: runs)

    assert runs == [context]


def test_shutdown_lets_a_running_job_finish(app, context, monkeypatch):
    steps = []

    async def run_slowly(_context):
        steps.append("started")
        await asyncio.sleep(0.3)
        steps.append("finished")

    monkeypatch.setattr("marvento.app.JOBS", [Job(run_slowly, INTERVAL)])
    context.settings.jobs_enabled = True

    with TestClient(app):
        wait_until(lambda: steps)

    assert steps == ["started", "finished"]
