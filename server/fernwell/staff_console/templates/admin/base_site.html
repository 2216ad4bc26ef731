{% extends "staff_console/document.html" %}

{% block body %}
<a class="skip-link button" href="#content">Skip to content</a>
<div class="shell">
  <header class="sidebar">
    {% include "staff_console/includes/brand.html" %}
    <nav aria-label="Console">
      {% url "admin:index" as start_url %}
      <a href="{{ start_url }}"{% if request.path == start_url %} aria-current="page"{% endif %}>
        {% include "staff_console/includes/icon.html" with name="inbox" %}Work waiting
      </a>
      {% for heading, links in navigation.items %}
        <p class="overline">{{ heading }}</p>
        {% for link in links %}
          <a href="{{ link.url }}"{% if link == current_link %} aria-current="page"{% endif %}>
            {% include "staff_console/includes/icon.html" with name=link.icon %}{{ link.title }}
          </a>
        {% endfor %}
      {% endfor %}
    </nav>
  </header>
  <div class="workspace">
    <nav class="account" aria-label="Your account">
      <span>{{ request.user.email }}</span>
      <a href="{% url 'admin:time_zone' %}">Time zone: {{ time_zone_label }}</a>
      <a href="{% url 'admin:password_change' %}">Change password</a>
      <form method="post" action="{% url 'admin:logout' %}">{% csrf_token %}<button>Sign out</button></form>
    </nav>
    <main id="content" class="stack">
      {% for message in messages %}
        <p class="notice {% if message.level_tag == 'success' %}success{% else %}warning{% endif %}" role="status">{{ message }}</p>
      {% endfor %}
      {% block header %}
        <div class="page-header">
          <div>
            {% if current_link and current_link.url != request.path %}
              <a class="back-link" href="{{ current_link.url }}">{% include "staff_console/includes/icon.html" with name="back" %}Back to {{ current_link.title }}</a>
            {% endif %}
            <div class="inline"><h1>{% block heading %}{{ title }}{% endblock %}</h1>{{ status }}</div>
            {% block description %}{% endblock %}
          </div>
          {% block header_action %}{% endblock %}
        </div>
      {% endblock %}
      {% block content %}{% endblock %}
    </main>
  </div>
</div>
{% endblock %}
