MEGABYTE = 1024 * 1024

MAX_JSON_BYTES = 1 * MEGABYTE
MAX_PHOTO_BYTES = 20 * MEGABYTE
MAX_PHOTO_PIXELS = 60_000_000
MAX_PDF_BYTES = 25 * MEGABYTE
# Above both file limits, so that a moderately oversized file gets the error of its own type.
MAX_MULTIPART_BYTES = 40 * MEGABYTE
