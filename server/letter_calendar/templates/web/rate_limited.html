{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("hourglass", "warning") }}{% endblock %}
{% block heading %}Too many attempts{% endblock %}
{% block introduction %}
  Try again in an hour. If you’ve asked for a link, look in your inbox and your spam folder.
{% endblock %}
{% block content %}
  {{ components.render_app_link() }}
{% endblock %}
