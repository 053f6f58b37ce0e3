from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_loaded_rows(model):
    """Yield a list that collects each instance of `model` that a query builds."""
    rows = []

    def record_row(row, _context):
        rows.append(row)

    event.listen(model, "load", record_row)
    try:
        yield rows
    finally:
        event.remove(model, "load", record_row)
