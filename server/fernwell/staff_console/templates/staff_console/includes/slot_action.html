{% extends "staff_console/includes/action.html" %}
{% load staff_console %}

{% block controls %}
<form class="slot-search" action="{{ record|build_record_url }}">
  <div class="field">
    <label for="{{ form.slug }}-from">Show times from</label>
    <input id="{{ form.slug }}-from" type="date" name="from" value="{{ form.get_first_day|date:'Y-m-d' }}">
  </div>
  <button class="button">Show</button>
</form>
{% endblock %}

{% block fields %}
{% csrf_token %}
{% include "staff_console/includes/form_errors.html" %}
{{ form.slot.errors }}
{% regroup form.get_offered_slots by start|date:"l, F j (T)" as days %}
{% for day in days %}
  <fieldset class="slots">
    <legend>{{ day.grouper }}</legend>
    {% for slot in day.list %}
      <label><input type="radio" name="slot" value="{{ slot.id }}" required{% if slot.id|stringformat:"s" == form.slot.value %} checked{% endif %}>{{ slot.start|date:"g:i A" }}</label>
    {% endfor %}
  </fieldset>
{% endfor %}
{% if days %}
  <button class="button primary">{{ form.submit_label }}</button>
{% else %}
  <p class="notice neutral">{{ record.clinician.short_name }} has no open times from this day on. Try an earlier day, or ask them to add hours.</p>
{% endif %}
{% endblock %}
