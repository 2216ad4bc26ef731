{% extends "staff_console/signed_out.html" %}

{% block content %}
{% if setup_key %}
  <p>Scan this with an authenticator app on your phone, then enter the code that it shows.</p>
  <img class="qr-code" src="{{ qr_code_url }}" alt="QR code for your authenticator app">
  <p class="help">Can’t scan it? Type this key into the app:<br><code>{{ setup_key }}</code></p>
{% else %}
  <p>Open your authenticator app and enter the code for Fernwell. If you’ve lost your phone, ask your administrator to reset your account.</p>
{% endif %}
<form class="stack" method="post">
  {% include "staff_console/includes/form_fields.html" %}
  <button class="button primary">Continue</button>
  <a class="button" href="{% url 'admin:login' %}">Use another account</a>
</form>
{% endblock %}
