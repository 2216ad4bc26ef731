<select name="{{ spec.parameter_name }}" aria-label="{{ spec.title }}">
  <option value="">Any {{ spec.title|lower }}</option>
  {% for value, label in spec.lookup_choices %}
    <option value="{{ value }}"{% if value == spec.value %} selected{% endif %}>{{ label }}</option>
  {% endfor %}
</select>
