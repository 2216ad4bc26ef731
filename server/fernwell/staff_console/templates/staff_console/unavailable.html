{% extends "admin/base_site.html" %}

{% block content %}
<div class="card empty-state">
  <span class="tile neutral">{% include "staff_console/includes/icon.html" with name="document" %}</span>
  <p>The link may be out of date.</p>
  <a class="button" href="{% url 'admin:index' %}">Go to Work waiting</a>
</div>
{% endblock %}
