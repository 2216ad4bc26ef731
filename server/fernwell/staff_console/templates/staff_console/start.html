{% extends "admin/base_site.html" %}
{% load staff_console %}

{% block header %}
<section class="hero">
  <div>
    <p class="overline">{% now "l, F j" %} · as of {% now "g:i A T" %}</p>
    <h1>
      {% if total_count %}{{ total_count|floatformat:"g" }} thing{{ total_count|pluralize:" is,s are" }} waiting
      {% elif setup.is_bookable %}You’re all caught up
      {% else %}Welcome to Fernwell{% endif %}
    </h1>
  </div>
  <form role="search" action="{% url 'admin:patients_patientprofile_changelist' %}">
    <input type="search" name="q" aria-label="Find a patient" placeholder="Name, date of birth, phone or email" maxlength="120" autocomplete="off">
    <button class="button">Find patient</button>
  </form>
</section>
{% endblock %}

{% block content %}
{% if waiting_queues %}
  <div class="queues">
    {% for queue in waiting_queues %}
      <section class="card queue{% if queue.tone == 'danger' %} urgent{% endif %}" aria-label="{{ queue.title }}">
        <header>
          <span class="tile {{ queue.tone }}">{% include "staff_console/includes/icon.html" with name=queue.icon %}</span>
          <h2><a href="{{ queue.list_url }}">{{ queue.title }}</a></h2>
          <span class="count">{{ queue.row_count|floatformat:"g" }}</span>
        </header>
        {% with items=queue.preview_items %}
          <ul class="rows">
            {% for item in items %}
              <li>
                <a href="{{ item.record|build_record_url }}">
                  <span><strong>{{ item.patient|format_patient_name }}</strong><small>{{ item.detail }}</small></span>
                  {% if item.waiting_since %}
                    <span class="pill {% if queue.tone == 'danger' %}danger{% else %}neutral{% endif %}">{{ item.waiting_since|format_wait }}</span>
                  {% endif %}
                </a>
              </li>
            {% endfor %}
          </ul>
          {% if queue.row_count > items|length %}<a class="button" href="{{ queue.list_url }}">See all</a>{% endif %}
        {% endwith %}
      </section>
    {% endfor %}
  </div>
{% endif %}

{% if not setup.is_bookable or not setup.has_questionnaires %}
  <section class="card">
    <h2>Set up your practice</h2>
    <ol class="rows">
      {% include "staff_console/includes/setup_step.html" with is_done=setup.has_payer url_name="admin:clinicians_payer_add" label="Add a payer" detail="Patients choose their insurance company from your list." %}
      {% include "staff_console/includes/setup_step.html" with is_done=setup.has_clinician url_name="admin:clinicians_clinician_add" label="Add a clinician" detail="Their licenses and payers decide who can book them." %}
      {% include "staff_console/includes/setup_step.html" with is_done=setup.has_hours url_name="admin:clinicians_clinician_changelist" label="Ask them to set their hours" detail="They sign in to the app with an emailed code. Then patients can book." %}
      {% include "staff_console/includes/setup_step.html" with is_done=setup.has_questionnaires url_name="admin:check_ins_questionnaire_changelist" label="Import PHQ-9 and GAD-7" detail="Until then, patients get only the daily and weekly check-ins." %}
    </ol>
  </section>
{% endif %}

{% if empty_queues %}
  <section class="card stack">
    <h2>All clear</h2>
    <ul class="empty-queues">
      {% for queue in empty_queues %}
        <li>{% include "staff_console/includes/icon.html" with name="check" %}{{ queue.title }}</li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
{% endblock %}
