{% load static %}<svg class="icon" aria-hidden="true"><use href="{% static 'staff_console/icons.svg' %}#{{ name }}"/></svg>
