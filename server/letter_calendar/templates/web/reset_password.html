{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("key-round") }}{% endblock %}
{% block heading %}Choose a new password{% endblock %}
{% block introduction %}
  This signs you out on all your devices.
{% endblock %}
{% block content %}
  {{ components.render_password_form(form, email, "Change password") }}
{% endblock %}
