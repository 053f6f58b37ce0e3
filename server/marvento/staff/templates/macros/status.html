{% import "macros/ui.html" as ui %}

{% set BOOKING_TONES = {
  "paid": "success", "confirmed": "success", "used": "info", "completed": "info",
  "pending": "warning", "no_show": "danger", "failed": "danger",
} %}

{% macro booking_pill(status) %}
  {{ ui.pill(status | label, BOOKING_TONES.get(status, "neutral")) }}
{% endmacro %}

{% macro live_pill(row) %}
  {% set wait = row.live.wait_minutes %}
  {% if wait is not none %}
    {{ ui.pill(wait ~ " min", "success" if wait <= 20 else "warning" if wait <= 45 else "danger") }}
  {% else %}
    {{ ui.pill(row.status_label, "success" if row.live.status == "open" else "neutral") }}
  {% endif %}
{% endmacro %}
