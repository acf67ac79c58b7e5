{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("compass", "warning") }}{% endblock %}
{% block heading %}This link doesn’t work{% endblock %}
{% block introduction %}
  It may be incomplete or already used. Go back to the app and start again.
{% endblock %}
{% block content %}
  {{ components.render_app_link() }}
{% endblock %}
