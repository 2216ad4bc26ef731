from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from fernwell.core.errors import InvalidPhotoError, PhotoTooLargeError, TooManyPixelsError
from fernwell.core.images import convert_photo
from fernwell.core.size_limits import MAX_PHOTO_BYTES
from fernwell.core.tests.photos import build_photo_upload

ROTATE_CLOCKWISE = 6


def convert_and_open(upload):
    return Image.open(convert_photo(upload=upload, max_edge_pixels=2000))


def test_rotated_photo_is_stored_upright():
    image = Image.new("RGB", (1200, 800), "white")
    image.paste("black", (0, 0, 100, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE

    photo = convert_and_open(build_photo_upload(image, exif=exif))

    assert photo.size == (800, 1200)
    assert photo.getpixel((750, 50)) == (0, 0, 0)


def test_photo_with_a_malformed_exif_tag_is_stored_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.Base.Make] = "Camera"
    # Gives the text of Make to a tag that expects an integer.
    exif_bytes = exif.tobytes().replace(
        ExifTags.Base.Make.to_bytes(2), ExifTags.Base.ImageWidth.to_bytes(2)
    )

    assert convert_and_open(build_photo_upload(exif=exif_bytes)).size == (80, 120)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (42.0, 39.0, 9.0)}

    photo = convert_and_open(build_photo_upload(exif=exif, comment="Taken at home"))

    assert [marker for marker, _ in photo.applist] == ["APP0"]


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP"])
def test_other_format_labelled_as_jpg_is_stored_as_jpeg(image_format):
    photo = convert_and_open(build_photo_upload(image_format=image_format))

    assert (photo.format, photo.size) == ("JPEG", (120, 80))


def test_transparency_becomes_white():
    upload = build_photo_upload(Image.new("RGBA", (8, 8)), image_format="PNG")

    assert convert_and_open(upload).getpixel((4, 4)) == (255, 255, 255)


def test_large_photo_is_scaled_down():
    assert convert_and_open(build_photo_upload(Image.new("RGB", (4000, 3000)))).size == (2000, 1500)


def test_photo_over_the_byte_limit_is_refused():
    with pytest.raises(PhotoTooLargeError):
        convert_and_open(ContentFile(bytes(MAX_PHOTO_BYTES + 1)))


def test_photo_over_the_pixel_limit_is_refused():
    with pytest.raises(TooManyPixelsError):
        convert_and_open(build_photo_upload(Image.new("1", (10_000, 6_001)), image_format="PNG"))


def test_unsupported_format_is_refused():
    with pytest.raises(InvalidPhotoError):
        convert_and_open(build_photo_upload(image_format="GIF"))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_truncated_photo_is_refused(image_format):
    content = build_photo_upload(image_format=image_format).read()

    with pytest.raises(InvalidPhotoError):
        convert_and_open(ContentFile(content[: len(content) // 2]))


def test_16_bit_grayscale_scan_keeps_its_gray():
    scan = BytesIO()
    Image.new("I;16", (120, 80), 128 * 256).save(scan, "PNG")

    assert convert_and_open(ContentFile(scan.getvalue())).getpixel((0, 0)) == (128, 128, 128)
