{% load staff_console %}
<details class="card action"{% if form.is_primary or form is active_form %} open{% endif %}>
  <summary><h2>{{ form.title }}</h2>{% include "staff_console/includes/icon.html" with name="expand" %}</summary>
  <div class="stack">
    <p class="secondary">{{ form.description }}</p>
    {% block controls %}{% endblock %}
    <form class="stack" method="post" action="{{ record|build_record_url }}{{ form.slug }}/{% querystring %}">
      {% for field in form.hidden_fields %}
        <input type="hidden" name="{{ field.html_name }}" value="{{ field.initial }}">
      {% endfor %}
      {% block fields %}
        {% include "staff_console/includes/form_fields.html" %}
        <button class="button {{ form.is_destructive|yesno:'danger,primary' }}">{{ form.submit_label }}</button>
      {% endblock %}
    </form>
  </div>
</details>
