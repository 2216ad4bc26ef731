{% extends "staff_console/record.html" %}

{% block header_action %}
<a class="button primary" href="{% url 'admin:clinicians_clinician_change' record.id %}">Edit clinician</a>
{% endblock %}

{% block summary %}
<section class="card clinician-summary" aria-label="Profile">
  {% if photo_url %}
    <img class="avatar" src="{{ photo_url }}" alt="Portrait of {{ record }}">
  {% else %}
    <span class="avatar success" aria-hidden="true">{{ record.name|first|upper }}</span>
  {% endif %}
  <p>{{ record.bio|linebreaksbr }}</p>
</section>
{% endblock %}
