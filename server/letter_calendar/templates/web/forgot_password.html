{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("key-round") }}{% endblock %}
{% block heading %}Forgot your password?{% endblock %}
{% block introduction %}
  We’ll email you a link to choose a new one.
{% endblock %}
{% block content %}
  {{ components.render_email_form(form, "Send link") }}
  <a class="text-button" href="{{ url_for('.sign_up') }}">Create an account</a>
{% endblock %}
