{% extends "staff_console/signed_out.html" %}

{% block content %}
{% if request.session.draft %}
  <p class="notice warning">You were signed out before that was saved. Sign in to carry on with what you entered.</p>
{% endif %}
<form class="stack" method="post">
  {% include "staff_console/includes/form_fields.html" %}
  <button class="button primary">Sign in</button>
</form>
<p class="help">For practice staff. Patients and clinicians sign in to the Fernwell app. If you’ve forgotten your password, ask your administrator to reset it.</p>
{% endblock %}
