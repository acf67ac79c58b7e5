{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("circle-check", "success") }}{% endblock %}
{% block heading %}Your account is ready{% endblock %}
{% block introduction %}
  Sign in on your phone with your email and password.
{% endblock %}
{% block content %}
  <ol class="card">
    {{ components.render_row("calendar-days", "Create a calendar", "For the family, a school or a club") }}
    {{ components.render_row("mail", "Forward your first email", "The app shows where to send it") }}
  </ol>
  {{ components.render_app_link() }}
{% endblock %}
