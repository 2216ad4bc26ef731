from django import template

from fernwell.staff_console import formats

register = template.Library()

register.filter(formats.build_record_url)
register.filter(formats.format_date)
register.filter(formats.format_instant)
register.filter(formats.format_patient_name)
register.filter(formats.format_wait)
register.filter(formats.render_phone_link)
