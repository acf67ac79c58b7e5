{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("clock", "warning") }}{% endblock %}
{% block heading %}This page has expired{% endblock %}
{% block introduction %}
  It was open for a long time, or your browser blocks cookies. Nothing has changed.
{% endblock %}
{% block content %}
  {# An empty href is the page's own URL, with its token. #}
  <a class="button" href="">Try again</a>
{% endblock %}
