{% extends "admin/base_site.html" %}

{% block heading %}Delete {{ object }}?{% endblock %}

{% block content %}
<form class="card stack narrow" method="post">
  {% csrf_token %}
  <p>No patient or clinician uses this {{ opts.verbose_name }}. It will no longer be offered in the app.</p>
  <div class="inline">
    <button class="button danger" name="post" value="yes">Delete {{ opts.verbose_name }}</button>
    <a class="button" href="{{ current_link.url }}">Keep it</a>
  </div>
</form>
{% endblock %}
