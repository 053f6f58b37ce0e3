"""A restaurant's menu, edited as one form of sections and dishes."""

from datetime import datetime
from typing import ClassVar

from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import FieldList, Form, FormField

from marvento.catalogue.enums import Allergen, PoiType
from marvento.catalogue.inputs import MenuInput
from marvento.catalogue.models import Menu
from marvento.errors import ConflictError
from marvento.staff.catalogue import fields
from marvento.staff.catalogue.composite_fields import ReferenceField
from marvento.staff.catalogue.records.entity import Entity, FieldGroups, RecordForm, RecordWriter
from marvento.staff.catalogue.references import References, get_name, list_record_options
from marvento.staff.catalogue.translations import list_missing_languages
from marvento.staff.catalogue.validation import RefusedValueError
from marvento.staff.formatting import format_count


class MenuItemForm(Form):
    name = fields.create_short_text_field("Name")
    description = fields.create_long_text_field("Description", is_required=False)
    price_cents = fields.ParsedField("Price", fields.MONEY, description="Euros.")
    allergens = fields.create_enum_list_field("Allergens", Allergen)

    def list_missing_languages(self) -> list[str]:
        return list_missing_languages(self.data)


class MenuSectionForm(Form):
    title = fields.create_short_text_field("Section title")
    items = FieldList(FormField(MenuItemForm), "Dish", min_entries=1)


class MenuForm(RecordForm):
    groups: ClassVar[FieldGroups] = {"Details": ("restaurant_id",)}

    restaurant_id = ReferenceField(
        "Restaurant",
        lambda references: list_record_options(references.pois, "id"),
        is_fixed=True,
    )
    sections = FieldList(FormField(MenuSectionForm), "Section", min_entries=1)

    def create_blank_section(self) -> MenuSectionForm:
        """Return the section that the page's script copies, replacing NEW with an index."""
        return MenuSectionForm(prefix="sections-NEW")

    def create_blank_item(self) -> MenuItemForm:
        return MenuItemForm(prefix="sections-NEW-items-NEW")


class MenuWriter(RecordWriter):
    async def create_record(self, session: AsyncSession, record: Menu, now: datetime) -> None:
        try:
            await super().create_record(session, record, now)
        except ConflictError:
            message = "This restaurant already has a menu. Edit or restore that one."
            raise RefusedValueError("restaurant_id", message) from None


def summarize_menu(menu: Menu, _: References) -> str:
    dish_count = sum(len(section["items"]) for section in menu.sections)
    sections = format_count(len(menu.sections), "section")
    return f"{format_count(dish_count, 'dish', 'dishes')} in {sections}"


def get_menu_title(menu: Menu, references: References) -> str:
    restaurant = references.pois.get(menu.id)
    return get_name(restaurant) if restaurant else menu.id


MENUS = Entity(
    slug="menus",
    singular="menu",
    plural="Menus",
    icon="book",
    model=Menu,
    input_model=MenuInput,
    form_class=MenuForm,
    get_title=get_menu_title,
    get_summary=summarize_menu,
    columns_by_input={"restaurant_id": "id"},
    referenced_poi_type=PoiType.RESTAURANT,
    writer=MenuWriter(),
    parent_column="id",
)
