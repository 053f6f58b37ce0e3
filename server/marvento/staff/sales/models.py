from datetime import date

from sqlalchemy import BigInteger
from sqlmodel import Field

from marvento.tables import TableModel


class DailyRevenue(TableModel, table=True):
    """The sums of a day's ledger entries. Only finished calendar days are stored."""

    __tablename__ = "daily_revenues"

    day: date = Field(primary_key=True)
    ticket_cents: int = Field(sa_type=BigInteger)
    hotel_cents: int = Field(sa_type=BigInteger)
    refunded_cents: int = Field(sa_type=BigInteger)

    @property
    def net_cents(self) -> int:
        return self.ticket_cents + self.hotel_cents - self.refunded_cents
