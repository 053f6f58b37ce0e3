{% import "macros/ui.html" as ui %}
{% set heading = {
  "admitted": "Valid", "readmitted": "Valid re-entry", "already_used": "Already used", "wrong_day": "Wrong day",
  "wrong_park": "Wrong park", "refunded": "Refunded", "unknown_code": "Unknown code",
}[result.outcome] %}
{% set is_valid = result.outcome in ("admitted", "readmitted") %}

<div class="scan-result {{ 'is-valid' if is_valid else 'is-refused' }}">
  {{ ui.icon("check" if is_valid else "close") }}
  <h2>{{ heading }}</h2>
  <p>
    {% if is_valid %}
      {{ result.ticket.holder_type | label }} ticket
    {% elif result.outcome == "already_used" %}
      Entered here at {{ result.first_admitted_at | time }}
    {% elif result.outcome == "wrong_day" %}
      Valid on {{ result.order.visit_date | date }}
    {% elif result.outcome == "wrong_park" %}
      Valid for {% for park_id in result.ticket.park_ids %}{{ park_names[park_id] }}{{ " + " if not loop.last }}{% endfor %}
    {% elif result.outcome == "refunded" %}
      This order was cancelled and paid back
    {% else %}
      Scan again, or look up the booking
    {% endif %}
  </p>
  <footer>
    {% if result.ticket %}
      <span>Ticket {{ result.ticket.position }} of {{ result.order.lines | sum(attribute="qty") }} · checked at {{ scanned_at | time }}</span>
      <a class="button" href="/staff/bookings/{{ result.order.id }}">Open {{ result.order.purchase.reference }}</a>
    {% else %}
      <a class="button" href="/staff/bookings">Find a booking</a>
    {% endif %}
  </footer>
</div>
