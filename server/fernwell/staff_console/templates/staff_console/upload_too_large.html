{% extends "staff_console/signed_out.html" %}

{% block title %}That file is too large{% endblock %}
{% block heading %}That file is too large{% endblock %}

{% block content %}
<p>Nothing was saved. Use your browser’s Back button and choose a smaller file.</p>
<a class="button" href="{% url 'admin:index' %}">Go to Work waiting</a>
{% endblock %}
