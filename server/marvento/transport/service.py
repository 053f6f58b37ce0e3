import math

import babel
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.queries import list_active
from marvento.i18n import Locale, translate_text
from marvento.transport.gazetteer import Gazetteer
from marvento.transport.journeys import estimate_journey, recommend_journey, select_best_per_mode
from marvento.transport.models import TransportConnection
from marvento.transport.schemas import Origin, TransportOption, TransportQuery

DURATION_STEP_MINUTES = 5


def find_origins(gazetteer: Gazetteer, query: str, locale: Locale) -> list[Origin]:
    country_names = babel.Locale(locale).territories
    return [
        Origin(
            name=town.get_name(locale),
            country=country_names[town.country],
            lat=town.lat,
            lng=town.lng,
        )
        for town in gazetteer.search_towns(query)
    ]


async def compute_transport_options(
    session: AsyncSession, gazetteer: Gazetteer, query: TransportQuery, locale: Locale
) -> list[TransportOption]:
    """Return the best option of each possible mode, the recommended one first."""
    country = gazetteer.find_nearest_town(query.lat, query.lng).country
    estimates = [
        estimate_journey(connection, query)
        for connection in await list_active(session, TransportConnection)
        if not connection.countries or country in connection.countries
    ]
    journeys = select_best_per_mode([journey for journey in estimates if journey])
    if not journeys:
        return []
    recommended_journey, reason = recommend_journey(journeys, query.has_car)
    options = [
        TransportOption(
            mode=journey.mode,
            hub_name=translate_text(journey.connection.hub_name, locale),
            distance_km=math.ceil(journey.distance_km),
            duration_min=round_up_duration(journey.duration_minutes),
            notes=translate_text(journey.connection.notes, locale),
            parking_notes=translate_text(journey.connection.parking_notes, locale) or None,
            recommended=journey is recommended_journey,
            reason=reason if journey is recommended_journey else None,
        )
        for journey in journeys
    ]
    return sorted(options, key=lambda option: (not option.recommended, option.duration_min))


def round_up_duration(duration_minutes: float) -> int:
    return math.ceil(duration_minutes / DURATION_STEP_MINUTES) * DURATION_STEP_MINUTES
