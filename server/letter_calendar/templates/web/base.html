{% import "web/components.html" as components %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{{ self.heading() }} · Letter Calendar{% endblock %}</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}">
    <script src="{{ url_for('static', filename='forms.js') }}" defer></script>
  </head>
  <body>
    <main>
      <header>
        {% block emblem %}
          <img class="logo" src="{{ url_for('static', filename='logo.svg') }}" alt="Letter Calendar">
        {% endblock %}
        <h1>{% block heading %}{% endblock %}</h1>
        <p>{% block introduction %}{% endblock %}</p>
      </header>
      {% block content %}{% endblock %}
    </main>
    <footer><a href="{{ url_for('web.accounts.show_landing_page') }}">Letter Calendar</a></footer>
  </body>
</html>
