"""The banners on the app's Home screen."""

from typing import ClassVar

from wtforms.validators import InputRequired

from marvento.catalogue.enums import PoiType, PromotionTargetType
from marvento.catalogue.inputs import PromotionInput
from marvento.catalogue.models import Promotion
from marvento.staff.catalogue import fields
from marvento.staff.catalogue.composite_fields import PhotosField, ReferenceField
from marvento.staff.catalogue.records.entity import Entity, FieldGroups, RecordForm
from marvento.staff.catalogue.references import NamedRecord, Option, References, get_name
from marvento.staff.formatting import format_date, translate_to_english
from marvento.staff.forms import REQUIRED_MESSAGE, BoundedDateField


def create_target_option(
    target_type: PromotionTargetType, label: str, record: NamedRecord | None = None
) -> Option:
    if record is None:
        return Option(target_type.value, label, {"target_type": target_type, "target_id": None})
    return Option(
        f"{target_type}:{record.id}",
        f"{label} · {get_name(record)}",
        {"target_type": target_type, "target_id": record.id},
        record.is_archived,
    )


def list_target_options(references: References) -> list[Option]:
    ticket, hotel = PromotionTargetType.TICKET, PromotionTargetType.HOTEL
    return [
        create_target_option(PromotionTargetType.NONE, "Nothing"),
        create_target_option(ticket, "Tickets for all parks"),
        *(create_target_option(ticket, "Tickets", park) for park in references.parks.values()),
        create_target_option(hotel, "All hotels"),
        *(create_target_option(hotel, "Hotel", record) for record in references.hotels.values()),
        *(
            create_target_option(PromotionTargetType.RESTAURANT, "Restaurant", restaurant)
            for restaurant in references.pois.values()
        ),
    ]


class PromotionForm(RecordForm):
    groups: ClassVar[FieldGroups] = {
        "Text": ("title", "body"),
        "Details": ("valid_from", "valid_to", "target"),
        "Photo": ("photo",),
    }

    title = fields.create_short_text_field("Title")
    body = fields.create_long_text_field("Description")
    valid_from = BoundedDateField("First day", [InputRequired(REQUIRED_MESSAGE)])
    valid_to = BoundedDateField("Last day", [InputRequired(REQUIRED_MESSAGE)])
    target = ReferenceField("Its button opens", list_target_options)
    photo = PhotosField("Photo", is_single=True)


def summarize_promotion(promotion: Promotion, _: References) -> str:
    return f"{format_date(promotion.valid_from)} to {format_date(promotion.valid_to)}"


PROMOTIONS = Entity(
    slug="promotions",
    singular="promotion",
    plural="Promotions",
    icon="tag",
    model=Promotion,
    input_model=PromotionInput,
    form_class=PromotionForm,
    get_title=lambda promotion, _: translate_to_english(promotion.title),
    get_summary=summarize_promotion,
    referenced_poi_type=PoiType.RESTAURANT,
    columns_by_input={"photo": "photo_id"},
)
