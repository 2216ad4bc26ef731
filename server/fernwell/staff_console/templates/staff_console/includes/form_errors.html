{% for error in form.non_field_errors %}<p class="notice danger" role="alert">{{ error }}</p>{% endfor %}
