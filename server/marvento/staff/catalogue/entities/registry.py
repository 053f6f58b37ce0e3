"""Every entity, in the groups of the catalogue's start page."""

from marvento.staff.catalogue.entities import hotels, parks, pois
from marvento.staff.catalogue.entities.menus import MENUS
from marvento.staff.catalogue.entities.promotions import PROMOTIONS
from marvento.staff.catalogue.entities.table_services import TABLE_SERVICES
from marvento.staff.catalogue.entities.transport import TRANSPORT_CONNECTIONS

ENTITY_GROUPS = {
    "In the parks": (pois.ATTRACTIONS, pois.SHOWS, pois.SHOPS, pois.SERVICES),
    "Dining": (pois.RESTAURANTS, MENUS, TABLE_SERVICES),
    "Hotels": (hotels.HOTELS, hotels.ROOM_TYPES),
    "The resort": (parks.PARKS, parks.ZONES, PROMOTIONS, TRANSPORT_CONNECTIONS, parks.RESORT),
}
ENTITIES_BY_SLUG = {entity.slug: entity for group in ENTITY_GROUPS.values() for entity in group}
