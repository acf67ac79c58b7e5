{% extends "web/base.html" %}
{% block title %}Letter Calendar{% endblock %}
{% block heading %}Letter Calendar{% endblock %}
{% block introduction %}
  Emails, letters and flyers become calendar events, so no date gets lost in the pile.
{% endblock %}
{% block content %}
  <ul class="card">
    {{ components.render_row("mail", "Forward an email", "The date, time and place are read for you") }}
    {{ components.render_row("camera", "Photograph a letter", "Flyers, PDFs and screenshots too, with Plus") }}
    {{ components.render_row("inbox", "Confirm what’s unclear", "Anything uncertain waits for your review") }}
    {{ components.render_row("calendar-sync", "See it in any calendar", "Apple, Google and Outlook stay up to date") }}
  </ul>
  <a class="button" href="{{ url_for('.sign_up') }}">Create a free account</a>
  {{ components.render_app_link("text-button") }}
{% endblock %}
