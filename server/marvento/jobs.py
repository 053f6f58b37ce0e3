"""Every scheduled job."""

from datetime import timedelta

from marvento.auth.cleanup import delete_expired_auth_records
from marvento.mail.outbox import deliver_outbox_mails
from marvento.payments.reconciliation import reconcile_payments
from marvento.payments.refunds import send_outbox_refunds
from marvento.scheduler import Job

JOBS: list[Job] = [
    Job(deliver_outbox_mails, timedelta(seconds=2)),
    Job(reconcile_payments, timedelta(seconds=10)),
    Job(send_outbox_refunds, timedelta(seconds=5)),
    Job(delete_expired_auth_records, timedelta(minutes=15)),
]
