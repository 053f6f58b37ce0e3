{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% set path = "/staff/gate/" ~ park.id %}

{% block title %}{{ park.name | english }}{% endblock %}
{% block back %}{{ ui.back_link("/staff/gate", "All gates") }}{% endblock %}
{% block head %}
  <link rel="stylesheet" href="/static/staff/gate.css">
  <script type="module" src="/static/staff/gate.js"></script>
{% endblock %}

{% block actions %}
  {{ ui.chip(path, "Entry", not reentry) }}
  {{ ui.chip(path ~ "?reentry=true", "Re-entry", reentry) }}
{% endblock %}

{% block content %}
  {% call forms.post_form(path ~ ("?reentry=true" if reentry else ""), class="scan-form", id="scan-form", checks_session=false) %}
    <div class="field">
      <label class="field-label" for="code">Ticket code</label>
      <input id="code" name="code" class="code-input" autofocus autocomplete="off" autocapitalize="characters" spellcheck="false" enterkeyhint="go">
    </div>
    <button class="button primary">Check</button>
  {% endcall %}

  <div id="scan-result" role="status">
    {% if result %}
      {% include "gate/result.html" %}
    {% else %}
      {{ ui.empty_state("scanner", "Ready to scan", "Tickets already used here today are let back in." if reentry else "Scan the QR code, or type the code under it.") }}
    {% endif %}
  </div>

  <template id="scan-pending">
    <div class="scan-result is-pending">{{ ui.icon("scanner") }}<h2>Checking…</h2></div>
  </template>
  <template id="scan-failed">
    <div class="scan-result is-failed">
      {# Inline, because the icon file cannot be fetched without a connection. #}
      <svg class="icon" aria-hidden="true" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.7" stroke-linecap="round"><circle cx="12" cy="12" r="10"/><path d="M12 7v6m0 3.5v.01"/></svg>
      <h2>No answer</h2>
      <p>Check the connection and scan again. If it then shows as used a moment ago, this scan counted.</p>
    </div>
  </template>
{% endblock %}
