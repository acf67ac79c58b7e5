{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("circle-alert", "warning") }}{% endblock %}
{% block heading %}Something went wrong{% endblock %}
{% block introduction %}
  Nothing has changed. Try again in a moment.
{% endblock %}
{% block content %}
  <a class="button" href="">Try again</a>
{% endblock %}
