from fernwell.core.phone_numbers import format_phone


def test_us_number_has_no_country_code():
    assert format_phone("+15185550142") == "(518) 555-0142"


def test_foreign_number_keeps_its_country_code():
    assert format_phone("+442079460958") == "+44 20 7946 0958"
