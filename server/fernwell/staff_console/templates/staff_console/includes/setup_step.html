<li>
  <a href="{% url url_name %}">
    <span><strong>{{ label }}</strong><small>{{ detail }}</small></span>
    <span class="pill {{ is_done|yesno:'success,info' }}">{{ is_done|yesno:"Done,To do" }}</span>
  </a>
</li>
