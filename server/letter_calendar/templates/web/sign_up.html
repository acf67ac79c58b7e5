{% extends "web/base.html" %}
{% block heading %}Create your account{% endblock %}
{% block introduction %}
  We’ll email you a link to confirm your address and choose a password.
{% endblock %}
{% block content %}
  {{ components.render_email_form(form, "Create account") }}
  <p class="note centered">Free includes one calendar and 25 emails a month.</p>
  <a class="text-button" href="{{ url_for('.request_password_reset') }}">Forgot your password?</a>
{% endblock %}
