{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}Affected bookings{% endblock %}
{% block subtitle %}Upcoming bookings for something that is archived, closed or rescheduled.{% endblock %}

{% block content %}
  {% if bookings_by_cause %}
    <ul class="record-list">
      {% for cause, bookings in bookings_by_cause.items() %}
        <li>
          <a href="{{ request.url.path }}/{{ cause.key }}">
            <span class="thumbnail">{{ ui.icon(cause.icon) }}</span>
            <span class="record-text"><span><strong>{{ cause.title }}</strong><span class="hint">{{ bookings.format_counts() }}</span></span></span>
            {{ ui.icon("chevron-right") }}
          </a>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("check", "No bookings are affected", "Bookings that you keep when you archive, close or reschedule something appear here.") }}
  {% endif %}
{% endblock %}
