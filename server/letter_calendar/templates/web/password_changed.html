{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("circle-check", "success") }}{% endblock %}
{% block heading %}Password changed{% endblock %}
{% block introduction %}
  You’ve been signed out everywhere. Sign in again with your new password.
{% endblock %}
{% block content %}
  {{ components.render_app_link() }}
{% endblock %}
