{% extends "staff_console/signed_out.html" %}

{% block title %}Something went wrong{% endblock %}
{% block heading %}Something went wrong{% endblock %}

{% block content %}
<p>Try again in a minute. If you were saving a change, check whether it was saved before you repeat it. If this keeps happening, tell your administrator.</p>
<a class="button" href="{% url 'admin:index' %}">Go to Work waiting</a>
{% endblock %}
