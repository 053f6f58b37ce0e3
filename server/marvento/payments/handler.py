"""What the purchase state machine needs from each kind of purchase."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.i18n import Locale
from marvento.mail.layout import MailContent


@dataclass(frozen=True)
class PurchaseSummary:
    """Translated text that describes a purchase on the payment page and in mail."""

    title: str
    details: Sequence[tuple[str, str]]


class PurchaseHandler(Protocol):
    """The caller holds the lock of each purchase that a method changes."""

    async def validate_date(self, session: AsyncSession, purchase_id: UUID, now: datetime) -> None:
        """Raise `DateUnavailableError` if the purchase can no longer be used."""

    async def update_prices(self, session: AsyncSession, purchase_id: UUID, now: datetime) -> int:
        """Validate the selection again, store the current prices and return the total."""

    async def reserve_inventory(self, session: AsyncSession, purchase_id: UUID) -> None:
        """Raise `SoldOutError` if inventory is short; the caller must then roll back."""

    async def release_inventory(self, session: AsyncSession, purchase_ids: Sequence[UUID]) -> None:
        """Release all at once, so that inventory rows are locked in one sorted pass."""

    async def fulfill_purchase(self, session: AsyncSession, purchase_id: UUID) -> None:
        """Create whatever the visitor gets for paying."""

    async def build_summary(
        self, session: AsyncSession, purchase_id: UUID, locale: Locale
    ) -> PurchaseSummary: ...

    async def build_confirmation(
        self, session: AsyncSession, purchase_id: UUID, locale: Locale, now: datetime
    ) -> MailContent: ...
