{% extends "web/base.html" %}
{% block emblem %}{{ components.render_icon("mail-check") }}{% endblock %}
{% block heading %}Check your email{% endblock %}
{% block introduction %}
  We’ve sent {{ "another" if is_repeat else "a" }} link to <strong>{{ email }}</strong>. Open it to choose your password.
{% endblock %}
{% block content %}
  <form method="post" action="{{ form_url }}">
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
    <input type="hidden" name="email" value="{{ email }}">
    <button class="button secondary" type="submit">Send a new link</button>
  </form>
  <p class="note centered">It can take a minute to arrive. Look in your spam folder too.</p>
  <a class="text-button" href="{{ form_url }}">Use another address</a>
{% endblock %}
