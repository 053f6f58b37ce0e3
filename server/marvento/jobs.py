"""Every scheduled job."""

from datetime import timedelta

from marvento.auth.cleanup import delete_expired_auth_records
from marvento.catalogue.photo_cleanup import delete_unused_photos
from marvento.forecasts.history import delete_expired_waits, record_waits
from marvento.forecasts.training import train_forecasts
from marvento.mail.outbox import deliver_outbox_mails
from marvento.payments.reconciliation import reconcile_payments
from marvento.payments.refunds import send_outbox_refunds
from marvento.scheduler import Job
from marvento.staff.sales.daily_revenue import store_daily_revenue

JOBS: list[Job] = [
    Job(deliver_outbox_mails, timedelta(seconds=2)),
    Job(reconcile_payments, timedelta(seconds=10)),
    Job(send_outbox_refunds, timedelta(seconds=5)),
    Job(delete_expired_auth_records, timedelta(minutes=15)),
    Job(record_waits, timedelta(minutes=5)),
    Job(store_daily_revenue, timedelta(hours=1)),
    Job(train_forecasts, timedelta(hours=6)),
    Job(delete_expired_waits, timedelta(hours=6)),
    Job(delete_unused_photos, timedelta(hours=6)),
]
