"""Converts an uploaded image into the WebP renditions that the app downloads."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from marvento.errors import InvalidInputError

MAX_UPLOAD_BYTES = 20 * 1024 * 1024
MAX_UPLOAD_PIXELS = 60_000_000
MAX_SIDE_PIXELS = 1600
THUMBNAIL_SIDE_PIXELS = 480
WEBP_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
HEIF_BRANDS = (b"heic", b"heix", b"hevc", b"heim", b"heis", b"mif1", b"msf1")
# The chunks of a still WebP image that hold pixels and no metadata.
SIMPLE_WEBP_CHUNKS = (b"VP8 ", b"VP8L")


class InvalidPhotoError(InvalidInputError):
    """`code` is photo_too_large, photo_heic, photo_unsupported or photo_damaged."""


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail: bytes
    dominant_color: str


def process_image(data: bytes) -> ProcessedImage:
    """Return `data` upright, resized and without metadata. CPU-bound: run it in a thread."""
    image = decode_image(data)
    if is_ready_to_serve(data, image):
        content = data
    else:
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
        content = encode_webp(image)
    image.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS), reducing_gap=1)
    return ProcessedImage(content, encode_webp(image), find_dominant_color(image))


def decode_image(data: bytes) -> Image.Image:
    if len(data) > MAX_UPLOAD_BYTES:
        raise InvalidPhotoError(
            f"The file is larger than {MAX_UPLOAD_BYTES // 1024**2} MB.", code="photo_too_large"
        )
    if data[4:8] == b"ftyp" and data[8:12] in HEIF_BRANDS:
        raise InvalidPhotoError("HEIC is not supported; export it as JPEG.", code="photo_heic")
    try:
        image = Image.open(BytesIO(data), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_UPLOAD_PIXELS:
            raise Image.DecompressionBombError
        ImageOps.exif_transpose(image, in_place=True)
        return convert_to_srgb(image)
    except Image.DecompressionBombError:
        raise InvalidPhotoError(
            f"The image has more than {MAX_UPLOAD_PIXELS // 10**6} megapixels.",
            code="photo_too_large",
        ) from None
    except UnidentifiedImageError:
        raise InvalidPhotoError(
            "The file is not a JPEG, PNG or WebP image.", code="photo_unsupported"
        ) from None
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError(
            "The image is damaged or incomplete.", code="photo_damaged"
        ) from error


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return opaque 8-bit sRGB, since the output carries no colour profile."""
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if (profile := image.info.get("icc_profile")) and image.mode in ("RGB", "CMYK"):
        with suppress(ImageCms.PyCMSError):  # An unreadable profile is treated as sRGB.
            srgb = ImageCms.createProfile("sRGB")
            image = (
                ImageCms.profileToProfile(image, BytesIO(profile), srgb, outputMode="RGB") or image
            )
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image.convert("RGB")


def is_ready_to_serve(data: bytes, image: Image.Image) -> bool:
    """Whether `data` is a small, one-chunk WebP file, which encoding again would only degrade."""
    chunk_size = int.from_bytes(data[16:20], "little")
    is_single_chunk = data[12:16] in SIMPLE_WEBP_CHUNKS and len(data) <= chunk_size + 21
    is_compact = len(data) <= image.width * image.height // 4
    return is_single_chunk and is_compact and max(image.size) <= MAX_SIDE_PIXELS


def encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=2)
    return output.getvalue()


def find_dominant_color(image: Image.Image) -> str:
    """Return the most frequent colour, as #rrggbb, after reducing `image` to a few colours."""
    reduced = image.resize((32, 32), Image.Resampling.BOX).quantize(colors=5)
    histogram = reduced.histogram()
    palette_index = histogram.index(max(histogram))
    palette = bytes(reduced.getpalette() or ())
    return f"#{palette[palette_index * 3 : palette_index * 3 + 3].hex()}"
