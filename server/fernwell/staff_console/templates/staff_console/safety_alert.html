{% extends "staff_console/record.html" %}
{% load staff_console %}

{% block content %}
{% for alert in other_open_alerts %}
  <p class="notice danger">This patient also has <a href="{{ alert|build_record_url }}">an open alert from {{ alert.answered_at|format_instant }}</a>.</p>
{% endfor %}
{{ block.super }}
{% endblock %}
