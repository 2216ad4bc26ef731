import phonenumbers

DEFAULT_REGION = "US"


def format_phone(phone: str) -> str:
    """Return a North American number as (518) 555-0142, and any other with its country code."""
    number = phonenumbers.parse(phone, DEFAULT_REGION)
    if number.country_code == phonenumbers.country_code_for_region(DEFAULT_REGION):
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
