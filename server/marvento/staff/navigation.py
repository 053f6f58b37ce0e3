from dataclasses import dataclass

from marvento.staff.models import StaffUser

PRIMARY_ITEM_COUNT = 4


@dataclass(frozen=True)
class NavigationItem:
    label: str
    path: str
    icon: str
    requires_administrator: bool = False


NAVIGATION_ITEMS = [
    NavigationItem("Today", "/staff/today", "sun", requires_administrator=True),
    NavigationItem("Live board", "/staff/live", "pulse"),
    NavigationItem("Gate", "/staff/gate", "scanner"),
    NavigationItem("Bookings", "/staff/bookings", "ticket"),
    NavigationItem("Tables", "/staff/tables", "chef-hat"),
    NavigationItem("Arrivals", "/staff/arrivals", "bed"),
    NavigationItem("Catalogue", "/staff/catalogue", "book", requires_administrator=True),
    NavigationItem("Sales", "/staff/sales", "wallet", requires_administrator=True),
    NavigationItem("Staff", "/staff/users", "users", requires_administrator=True),
    NavigationItem("Change log", "/staff/changes", "history", requires_administrator=True),
]


def list_navigation_items(staff_user: StaffUser) -> list[NavigationItem]:
    return [
        item
        for item in NAVIGATION_ITEMS
        if staff_user.is_administrator or not item.requires_administrator
    ]
