{# The files in icons/ hold the shapes of Lucide icons (https://lucide.dev, ISC licence). #}
{% macro render_icon(name, tone="action") %}
  <span class="icon-tile {{ tone }}" aria-hidden="true">
    <svg viewBox="0 0 24 24">{% include "web/icons/" ~ name ~ ".svg" %}</svg>
  </span>
{% endmacro %}

{% macro render_row(icon, title, detail) %}
  <li>
    {{ render_icon(icon) }}
    <div><strong>{{ title }}</strong><span>{{ detail }}</span></div>
  </li>
{% endmacro %}

{% macro render_app_link(style="button") %}
  <a class="{{ style }}" href="lettercalendar://">Open the app</a>
{% endmacro %}

{% macro render_note(field) %}
  {% if field.errors %}
    <p class="note error" id="{{ field.id }}-note" role="alert">{{ field.errors[0] }}</p>
  {% else %}
    <p class="note" id="{{ field.id }}-note">{{ field.description }}</p>
  {% endif %}
{% endmacro %}

{% macro render_input(field) %}
  {{ field.label }}
  {{ field(aria_describedby=field.id ~ "-note", aria_invalid="true" if field.errors else false) }}
{% endmacro %}

{% macro render_email_form(form, action_label) %}
  <form method="post" novalidate>
    {{ form.csrf_token }}
    <div class="card">
      <div class="field">{{ render_input(form.email) }}</div>
    </div>
    {{ render_note(form.email) }}
    <button class="button" type="submit">{{ action_label }}</button>
  </form>
{% endmacro %}

{% macro render_password_form(form, email, action_label) %}
  <form method="post" novalidate>
    {{ form.csrf_token }}
    <div class="card">
      {# A password manager saves the password under this address. #}
      <div class="field">
        <label for="username">Email</label>
        <input id="username" type="email" autocomplete="username" value="{{ email }}" readonly>
      </div>
      <div class="field">
        {{ render_input(form.password) }}
        <button class="text-button" type="button" aria-controls="{{ form.password.id }}" hidden>Show</button>
      </div>
    </div>
    {{ render_note(form.password) }}
    <button class="button" type="submit">{{ action_label }}</button>
  </form>
{% endmacro %}
