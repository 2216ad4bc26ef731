{% extends "staff_console/record.html" %}

{% block details %}
<section class="card stack">
  {% if record.instructions %}<h2>{{ record.instructions }}</h2>{% endif %}
  <ol class="stack questions">
    {% for item in record.items %}
      <li>{{ item.text }}<small>{{ item.options|join:" · " }}</small></li>
    {% endfor %}
  </ol>
  {% if record.copyright %}<p class="help">{{ record.copyright }}</p>{% endif %}
</section>
{% endblock %}
