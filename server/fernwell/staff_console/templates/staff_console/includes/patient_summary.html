{% load staff_console %}
<section class="card patient-summary" aria-label="Patient">
  <span class="avatar success" aria-hidden="true">{{ patient|format_patient_name|first|upper }}</span>
  <div>
    <div class="inline">
      <h2>
        {% if patient.profile and patient.profile != record %}
          <a href="{{ patient.profile|build_record_url }}">{{ patient|format_patient_name }}</a>
        {% else %}
          {{ patient|format_patient_name }}
        {% endif %}
      </h2>
      {% if not patient.is_active %}<span class="pill neutral">Account deleted</span>{% endif %}
      {% if patient.language == "es" %}<span class="pill info">Uses the app in Spanish</span>{% endif %}
    </div>
    {% if patient.profile %}
      <dl>
        <div><dt>Born</dt><dd>{{ patient.profile.dob|format_date }}</dd></div>
        <div><dt>Phone</dt><dd>{{ patient.profile.phone|render_phone_link }}</dd></div>
        <div><dt>State</dt><dd>{{ patient.profile.get_state_display }}</dd></div>
        <div>
          <dt>Clinician</dt>
          {% with clinician=patient.profile.assigned_clinician %}
            <dd>{% if clinician %}<a href="{{ clinician|build_record_url }}">{{ clinician }}</a>{% else %}None yet{% endif %}</dd>
          {% endwith %}
        </div>
      </dl>
    {% else %}
      <p class="secondary">This patient hasn’t entered their details yet.</p>
    {% endif %}
  </div>
</section>
