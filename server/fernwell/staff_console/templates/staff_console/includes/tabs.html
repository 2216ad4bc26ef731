<nav class="tabs" aria-label="{{ spec.title }}">
  {% for slug, label in spec.lookup_choices %}
    <a href="{% querystring show=slug p=None %}"{% if slug == spec.value %} aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
<input type="hidden" name="{{ spec.parameter_name }}" value="{{ spec.value }}">
