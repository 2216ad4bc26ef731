{% csrf_token %}
{% include "staff_console/includes/form_errors.html" %}
{% for field in form.visible_fields %}{% include "staff_console/includes/field.html" %}{% endfor %}
