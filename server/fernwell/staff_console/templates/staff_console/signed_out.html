{% extends "staff_console/document.html" %}

{% block body %}
<main class="signed-out">
  <div class="card stack">
    {% include "staff_console/includes/brand.html" %}
    <h1>{% block heading %}{{ title }}{% endblock %}</h1>
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
