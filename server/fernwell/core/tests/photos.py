from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from pillow_heif import register_heif_opener

register_heif_opener()


def build_photo_upload(image=None, *, image_format="JPEG", **save_options):
    """Return an upload labelled image/jpg, whatever its image_format."""
    output = BytesIO()
    (image or Image.new("RGB", (120, 80), "teal")).save(output, image_format, **save_options)
    return SimpleUploadedFile("photo.jpg", output.getvalue(), "image/jpg")
