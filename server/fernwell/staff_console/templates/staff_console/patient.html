{% extends "staff_console/record.html" %}
{% load staff_console %}

{% block details %}
<section class="card">
  <h2>Latest visits</h2>
  <ul class="rows">
    {% for visit, visit_status in visits %}
      <li>
        <a href="{{ visit|build_record_url }}">
          <span><strong>{{ visit.start|format_instant }}</strong><small>{{ visit.get_type_display }} with {{ visit.clinician }}</small></span>
          {{ visit_status }}
        </a>
      </li>
    {% empty %}
      <li class="secondary">No visits yet.</li>
    {% endfor %}
  </ul>
</section>
{% endblock %}
