{% extends "staff_console/signed_out.html" %}

{% block title %}This page has expired{% endblock %}
{% block heading %}This page has expired{% endblock %}

{% block content %}
<p>Nothing was saved. Go back and copy anything that you typed, then reload the page and try again.</p>
<a class="button" href="{% url 'admin:index' %}">Go to Work waiting</a>
{% endblock %}
