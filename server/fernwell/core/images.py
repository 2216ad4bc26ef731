import uuid
from io import BytesIO
from pathlib import PurePath

from django.core.files.base import ContentFile, File
from django.db import transaction
from django.db.models.fields.files import FieldFile
from django.http import FileResponse, Http404
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from fernwell.core.errors import InvalidPhotoError, PhotoTooLargeError, TooManyPixelsError
from fernwell.core.size_limits import MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
JPEG_QUALITY = 85
# What Pillow and libheif raise for a truncated or malformed file.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, IndexError, RuntimeError)
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def convert_photo(*, upload: File, max_edge_pixels: int) -> ContentFile:
    """Return upload as an upright JPEG without metadata, under a random name.

    The format is read from the bytes, because iOS can label HEIC data as image/jpg.
    """
    if upload.size > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"The photo exceeds the limit of {MAX_PHOTO_BYTES} bytes.")
    try:
        image = _decode_photo(upload, max_edge_pixels)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(f"The photo exceeds {MAX_PHOTO_PIXELS} pixels.") from error
    except DECODING_ERRORS as error:
        raise InvalidPhotoError("The file is not a JPEG, PNG, HEIC or WebP image.") from error

    # A new canvas carries none of the source's metadata and replaces transparency with white.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return ContentFile(output.getvalue(), name=f"{uuid.uuid4().hex}.jpg")


def _decode_photo(upload: File, max_edge_pixels: int) -> Image.Image:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        # Pillow's conversion clips 16-bit gray to white instead of scaling it.
        photo = (
            image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image
        )
        photo.thumbnail((max_edge_pixels, max_edge_pixels))
        return _apply_orientation(photo).convert("RGBA")


def _apply_orientation(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose also rewrites the EXIF block, and raises if any tag is malformed.
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    transposition = TRANSPOSITION_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def delete_photo_on_commit(photo: FieldFile) -> None:
    storage, name = photo.storage, photo.name
    if name:
        transaction.on_commit(lambda: storage.delete(name), robust=True)


def build_photo_url(*, path: str, photo: FieldFile) -> str | None:
    """Return path with a query that changes with photo, or None if there is no photo."""
    if not photo.name:
        return None
    return f"{path}?version={PurePath(photo.name).stem}"


def build_photo_response(photo: FieldFile) -> FileResponse:
    if not photo.name:
        raise Http404
    return FileResponse(photo.open("rb"), content_type="image/jpeg")
