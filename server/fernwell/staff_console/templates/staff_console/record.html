{% extends "admin/base_site.html" %}

{% block content %}
{% if notice %}<p class="notice warning">{{ notice }}</p>{% endif %}
<div class="record">
  <div class="stack">
    {% block summary %}
      {% if patient %}{% include "staff_console/includes/patient_summary.html" %}{% endif %}
    {% endblock %}
    {% if facts %}
      <dl class="card facts">
        {% for label, value in facts.items %}
          {% if value %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endif %}
        {% endfor %}
      </dl>
    {% endif %}
    {% block details %}{% endblock %}
  </div>
  <div class="stack">
    {% for form in action_forms %}{% include form.card_template %}{% endfor %}
  </div>
</div>
{% endblock %}
