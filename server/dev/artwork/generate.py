"""Render the scenes of scenes.toml to the sample resort's WebP photos."""

import io
import math
import subprocess
import tomllib
from functools import cache
from pathlib import Path
from typing import Annotated, Any

import typer
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from PIL import Image
from pydantic import BaseModel, ConfigDict

SOURCE_DIRECTORY = Path(__file__).parent
OUTPUT_DIRECTORY = SOURCE_DIRECTORY.parent / "sample_resort" / "photos"
WEBP_QUALITY = 82


class Scene(BaseModel):
    """One picture. The header of scenes.toml describes the fields."""

    model_config = ConfigDict(extra="forbid")

    subject: str
    palette: str
    backdrop: str | None = None
    props: list[str] = []
    foreground: list[str] = []
    mirror: bool = False
    scale: float = 1


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((SOURCE_DIRECTORY / file_name).read_text(encoding="utf-8"))


@cache
def create_environment(palette_name: str) -> Environment:
    """Expose the palette's colours and the macros of parts.svg to every template."""
    palettes = read_toml("palettes.toml")
    environment = Environment(loader=FileSystemLoader(SOURCE_DIRECTORY), undefined=StrictUndefined)
    environment.globals |= palettes["defaults"] | palettes[palette_name]
    environment.globals["sin"] = lambda degrees: math.sin(math.radians(degrees))
    environment.globals["cos"] = lambda degrees: math.cos(math.radians(degrees))
    parts = vars(environment.get_template("parts.svg").module)
    environment.globals |= {name: part for name, part in parts.items() if name.startswith("draw_")}
    return environment


def render_scene(scene: Scene) -> Image.Image:
    svg = create_environment(scene.palette).get_template("scene.svg").render(scene=scene)
    png = subprocess.check_output(["rsvg-convert"], input=svg.encode())
    return Image.open(io.BytesIO(png)).convert("RGB")


def save_photo(image: Image.Image, name: str) -> None:
    """Replace the file atomically, because a running seed may be reading it."""
    temporary_path = OUTPUT_DIRECTORY / f"{name}.tmp"
    image.save(temporary_path, "WEBP", quality=WEBP_QUALITY)
    temporary_path.replace(OUTPUT_DIRECTORY / f"{name}.webp")


def generate_photos(names: Annotated[list[str] | None, typer.Argument()] = None) -> None:
    """Render the scenes given in NAMES, or all scenes by default."""
    scenes = read_toml("scenes.toml")
    if unknown_names := set(names or []) - scenes.keys():
        raise typer.BadParameter(f"scenes.toml does not define {sorted(unknown_names)}")
    for name in names or scenes:
        save_photo(render_scene(Scene.model_validate(scenes[name])), name)


if __name__ == "__main__":
    typer.run(generate_photos)
