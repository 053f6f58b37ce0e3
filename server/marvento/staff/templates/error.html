{% extends "layout.html" if staff_user else "centered_layout.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
  <div class="empty-state">
    {{ ui.badge("warning", "orange") }}
    <p class="secondary">{{ advice }}</p>
    <a class="button primary" href="/staff/">Open the start page</a>
  </div>
{% endblock %}
