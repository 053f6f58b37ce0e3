"""The smallest valid import directory, with helpers to change it."""

import json
from dataclasses import dataclass
from pathlib import Path

from tests.factories.images import create_image_file

FILES = {
    "resort.toml": """
name = "Marvento Resort"
phone = "+34 977 000 000"
email = "hello@marvento.example"
address = "Avenida del Viento, 1"
""",
    "parks.toml": """
[[parks]]
id = "main-park"
name = "Main Park"
kind = "theme"
description = "A park."
open_time = "10:00"
close_time = "23:00"

[[zones]]
id = "old-port"
park_id = "main-park"
name = "Puerto Viejo"
""",
    "hotels.toml": """
[[hotels]]
id = "harbour-hotel"
name = "Harbour Hotel"
tagline = "By the sea"
description = "A hotel."
stars = 4
walk_minutes_to_gates = 5

[[hotels.room_types]]
id = "double-room"
name = "Double"
description = "A room."
max_adults = 2
max_children = 2
max_guests = 4
size_square_metres = 28
""",
    "pois/main-park.toml": """
[[pois]]
id = "coaster"
type = "attraction"
park_id = "main-park"
zone_id = "old-port"
name.es = "Montaña rusa"
name.en = "Coaster"
description = "A ride."
photos = ["coaster.png"]
intensity = "thrill"
min_height_cm = 120
has_feed = true

[[pois]]
id = "tavern"
type = "restaurant"
hotel_id = "harbour-hotel"
name = "La Taberna"
description = "A restaurant."
cuisine = "seafood"
service_type = "table"
""",
    "menus/tavern.toml": """
restaurant_id = "tavern"

[[sections]]
title = "Starters"

[[sections.items]]
name = "Mussels"
price_cents = 1250
allergens = ["molluscs"]
""",
}
LOCATIONS = [
    ("park_center", "main-park", [1.1, 41.1]),
    ("park_entrance", "main-park", [1.1, 41.098]),
    ("hotel", "harbour-hotel", [1.102, 41.097]),
    ("poi", "coaster", [1.101, 41.1]),
    ("poi", "tavern", [1.102, 41.097]),
]


@dataclass
class ImportDirectory:
    path: Path

    def write(self, file, content):
        file_path = self.path / file
        file_path.parent.mkdir(exist_ok=True)
        file_path.write_bytes(content.encode() if isinstance(content, str) else content)

    def replace(self, file, old_text, new_text):
        content = (self.path / file).read_text(encoding="utf-8")
        assert old_text in content
        self.write(file, content.replace(old_text, new_text))

    def write_locations(self, locations):
        features = [
            {
                "type": "Feature",
                "properties": {"kind": kind, "id": record_id},
                "geometry": {"type": "Point", "coordinates": coordinates},
            }
            for kind, record_id, coordinates in locations
        ]
        collection = {"type": "FeatureCollection", "features": features}
        self.write("map/locations.geojson", json.dumps(collection))


def create_import_directory(path):
    directory = ImportDirectory(path)
    for file, content in FILES.items():
        directory.write(file, content)
    directory.write("photos/coaster.png", create_image_file())
    directory.write_locations(LOCATIONS)
    return directory
