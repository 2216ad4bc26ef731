{% load static %}
<div class="brand">
  <img src="{% static 'staff_console/logo.svg' %}" alt="" width="40" height="40">
  <div><strong>Fernwell</strong><small>Staff console</small></div>
</div>
