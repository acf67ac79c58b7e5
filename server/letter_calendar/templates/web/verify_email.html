{% extends "web/base.html" %}
{% block heading %}Choose a password{% endblock %}
{% block introduction %}
  One last step, and your account is ready.
{% endblock %}
{% block content %}
  {{ components.render_password_form(form, email, "Finish sign-up") }}
{% endblock %}
