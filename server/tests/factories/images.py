from io import BytesIO

from PIL import Image


def create_image_file(image_format="PNG", size=(64, 48), color="#0a5bf0", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
