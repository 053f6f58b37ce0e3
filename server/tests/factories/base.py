def save(db, record):
    """Commit `record` and return it. Its attributes reload from the database on next access."""
    db.add(record)
    db.commit()
    return record
