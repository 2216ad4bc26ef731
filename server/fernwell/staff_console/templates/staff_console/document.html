{% load static %}<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="none">
  <title>{% block title %}{{ title }}{% endblock %} · Fernwell staff console</title>
  <link rel="icon" href="{% static 'staff_console/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'staff_console/theme.css' %}">
  <link rel="stylesheet" href="{% static 'staff_console/layout.css' %}">
  <link rel="stylesheet" href="{% static 'staff_console/components.css' %}">
  <link rel="stylesheet" href="{% static 'staff_console/forms.css' %}">
  <link rel="stylesheet" href="{% static 'staff_console/lists.css' %}">
  <link rel="stylesheet" href="{% static 'staff_console/records.css' %}">
  <link rel="stylesheet" href="{% static 'staff_console/start.css' %}">
</head>
<body>{% block body %}{% endblock %}</body>
</html>
