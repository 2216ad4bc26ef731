<div class="field">
  {% if field.use_fieldset %}
    <fieldset class="choices"{% if field.aria_describedby %} aria-describedby="{{ field.aria_describedby }}"{% endif %}>
      <legend>{{ field.label }}</legend>
      {{ field }}
    </fieldset>
  {% elif field.widget_type == "checkbox" %}
    <label class="checkbox">{{ field }}{{ field.label }}</label>
  {% else %}
    <label for="{{ field.id_for_label }}">{{ field.label }}{% if not field.field.required %} <span class="secondary">(optional)</span>{% endif %}</label>
    {{ field }}
  {% endif %}
  {{ field.errors }}
  {% if field.help_text %}<div class="help" id="{{ field.auto_id }}_helptext">{{ field.help_text|safe }}</div>{% endif %}
</div>
