{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("clock", "warning") }}{% endblock %}
{% block heading %}This link has expired{% endblock %}
{% block introduction %}
  Each link works once, and only for a while. If you’ve already chosen your password, just sign in.
{% endblock %}
{% block content %}
  <a class="button" href="{{ new_link_url }}">Get a new link</a>
  {{ components.render_app_link("text-button") }}
{% endblock %}
