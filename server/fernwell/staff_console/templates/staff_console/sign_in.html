{% extends "staff_console/signed_out.html" %}

{% block content %}
<form class="stack" method="post">
  {% include "staff_console/includes/form_fields.html" %}
  <button class="button primary">Sign in</button>
</form>
<p class="help">For practice staff. Patients and clinicians sign in to the Fernwell app. If you’ve forgotten your password, ask your administrator to reset it.</p>
{% endblock %}
