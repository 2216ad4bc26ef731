{% extends "admin/base_site.html" %}
{% load admin_list admin_urls %}

{% block description %}<p class="secondary">{{ cl.model_admin.description }}</p>{% endblock %}

{% block header_action %}
  {% if has_add_permission %}
    <a class="button primary" href="{% url cl.opts|admin_urlname:'add' %}">{{ cl.model_admin.add_label }}</a>
  {% endif %}
{% endblock %}

{% block content %}
{% if cl.search_help_text %}
  <form class="toolbar" role="search">
    {% for spec in cl.filter_specs %}{% include spec.template %}{% endfor %}
    <input type="search" name="q" value="{{ cl.query }}" aria-label="Search" placeholder="{{ cl.search_help_text }}" maxlength="120" autocomplete="off">
    <button class="button">Search</button>
  </form>
{% endif %}

{% if cl.result_count %}
  {% result_list cl %}
  <nav class="pagination" aria-label="Pages">
    <span class="secondary">
      {% if cl.paginator.is_truncated %}
        The first {{ cl.result_count|floatformat:"g" }} results. Search to find the rest.
      {% else %}
        {{ cl.result_count|floatformat:"g" }} result{{ cl.result_count|pluralize }}
      {% endif %}
    </span>
    {% if cl.multi_page %}
      <span>Page {{ cl.page_num }} of {{ cl.paginator.num_pages }}</span>
      {% if cl.page_num > 1 %}<a class="button" href="{% querystring p=cl.page_num|add:-1 %}">Previous</a>{% endif %}
      {% if cl.page_num < cl.paginator.num_pages %}<a class="button" href="{% querystring p=cl.page_num|add:1 %}">Next</a>{% endif %}
    {% endif %}
  </nav>
{% else %}
  <div class="card empty-state">
    <span class="tile success">{% include "staff_console/includes/icon.html" with name=cl.model_admin.icon %}</span>
    {% if cl.query or request.GET.day or request.GET.clinician %}
      <p>Nothing here matches your search.</p>
      <a class="button" href="{{ request.path }}{% querystring q=None day=None clinician=None p=None %}">Clear search</a>
    {% else %}
      <p>{% firstof cl.filter_specs.0.selected_tab.empty_message cl.model_admin.empty_message %}</p>
    {% endif %}
  </div>
{% endif %}
{% endblock %}
