from marvento.hotels.purchase_handler import HotelPurchaseHandler
from marvento.payments.handler import PurchaseHandler
from marvento.payments.models import PurchaseKind
from marvento.tickets.purchase_handler import TicketPurchaseHandler

HANDLERS: dict[PurchaseKind, PurchaseHandler] = {
    PurchaseKind.TICKETS: TicketPurchaseHandler(),
    PurchaseKind.HOTEL: HotelPurchaseHandler(),
}
