{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block heading %}{% if add %}{{ adminform.model_admin.add_label }}{% else %}Edit {{ subtitle }}{% endif %}{% endblock %}

{% block content %}
<form class="stack{% if adminform.fieldsets|length == 1 %} narrow{% endif %}" method="post" enctype="multipart/form-data">
  {% csrf_token %}
  {% if errors %}
    <p class="notice danger" role="alert">Nothing was saved. Fix what’s marked below{% if request.FILES %}, and choose the file again{% endif %}.</p>
  {% endif %}
  {% include "staff_console/includes/form_errors.html" with form=adminform.form %}
  {% for fieldset in adminform %}
    <section class="card stack">
      {% if fieldset.name %}<h2>{{ fieldset.name }}</h2>{% endif %}
      {% for line in fieldset %}
        <div class="field-row">
          {% for admin_field in line %}{% include "staff_console/includes/field.html" with field=admin_field.field %}{% endfor %}
        </div>
      {% endfor %}
    </section>
  {% endfor %}
  <div class="inline">
    <button class="button primary">Save</button>
    {% if change and has_delete_permission %}
      <a class="button danger" href="{% url opts|admin_urlname:'delete' original.pk %}">Delete</a>
    {% endif %}
  </div>
</form>
{% endblock %}
