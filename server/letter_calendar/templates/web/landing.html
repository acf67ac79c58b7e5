{% extends "web/base.html" %}
{% block title %}Letter Calendar{% endblock %}
{% block heading %}Letter Calendar{% endblock %}
{% block introduction %}
  Emails, letters and flyers become calendar events, so no date gets lost in the pile.
{% endblock %}
{% block content %}
  <ul class="card">
    {{ components.render_row("mail", "Forward an email", "We read the date, time and place") }}
    {{ components.render_row("camera", "Photograph a letter", "Or a flyer or PDF, with Plus") }}
    {{ components.render_row("inbox", "Confirm what’s unclear", "It waits until you’ve checked it") }}
    {{ components.render_row("calendar-days", "See it in any calendar", "Apple, Google, Outlook and more") }}
  </ul>
  <a class="button" href="{{ url_for('.sign_up') }}">Create a free account</a>
  {{ components.render_app_link("text-button") }}
{% endblock %}
