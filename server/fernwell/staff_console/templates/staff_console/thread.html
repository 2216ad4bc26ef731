{% extends "staff_console/record.html" %}
{% load staff_console %}

{% block details %}
{# Newest first in the document. The stylesheet reverses it, so the view starts at the newest. #}
<section class="card thread" aria-label="Messages, newest first" tabindex="0">
  {% if page.has_previous %}
    <a class="button" href="{{ record|build_record_url }}?page={{ page.previous_page_number }}">Newer messages</a>
  {% endif %}
  {% for entry in page %}
    <article class="message{% if entry.sender != patient %} outgoing{% endif %}">
      <p>{{ entry.body }}</p>
      <small>
        {% if entry.sender == patient %}{{ patient|format_patient_name }}
        {% elif entry.sender.clinician %}{{ entry.sender.clinician }}
        {% else %}Care team ({{ entry.sender.email }}){% endif %}
        · {{ entry.created_at|format_instant }}
      </small>
    </article>
  {% endfor %}
  {% if page.has_next %}
    <a class="button" href="{{ record|build_record_url }}?page={{ page.next_page_number }}">Older messages</a>
  {% endif %}
</section>
{% endblock %}
