from datetime import datetime
from uuid import UUID

from marvento.schemas import ApiModel


class FavouriteEntry(ApiModel):
    user_id: UUID
    poi_id: str
    added_at: datetime
