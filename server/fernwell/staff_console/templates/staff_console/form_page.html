{% extends "admin/base_site.html" %}

{% block content %}
<form class="card stack narrow" method="post" enctype="multipart/form-data">
  {% include "staff_console/includes/form_fields.html" %}
  <div><button class="button primary">{{ submit_label }}</button></div>
</form>
{% endblock %}
