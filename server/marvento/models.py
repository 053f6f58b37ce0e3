"""Imports every table model, so that `metadata` is complete for Alembic."""

import marvento.accounts.models
import marvento.auth.models
import marvento.catalogue.models
import marvento.dining.models
import marvento.favourites.models
import marvento.forecasts.models
import marvento.hotels.models
import marvento.importing.models
import marvento.mail.models
import marvento.payments.models
import marvento.poi_live.models
import marvento.resort_map.models
import marvento.scheduler
import marvento.staff.models
import marvento.staff.sales.models
import marvento.tickets.models
import marvento.transport.models
from marvento.tables import TableModel

metadata = TableModel.metadata
