{% extends "staff_console/record.html" %}
{% load staff_console %}

{% block details %}
<section class="card stack">
  <h2>Card photos</h2>
  <div class="card-photos">
    {% for side, photo in card_photos.items %}
      {% if photo %}
        <a href="{{ record|build_record_url }}card-{{ side }}/" target="_blank">
          <img src="{{ record|build_record_url }}card-{{ side }}/" alt="{{ side|capfirst }} of the card">
        </a>
      {% else %}
        <p class="neutral">No photo of the {{ side }}</p>
      {% endif %}
    {% endfor %}
  </div>
</section>
{% endblock %}
