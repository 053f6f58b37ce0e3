{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/status.html" as statuses %}
{% import "macros/forms.html" as forms with context %}

{% set MAX_ROW_COUNT = 100 %}
{% set calendar_path = page.schedule.build_path(page.subject, date_range.first_date) %}

{% macro overflow_note(rows) %}
  {% if rows | length > MAX_ROW_COUNT %}<p class="secondary">And {{ (rows | length - MAX_ROW_COUNT) | number }} more.</p>{% endif %}
{% endmacro %}

{% block back %}{{ ui.back_link(calendar_path, page.schedule.title) }}{% endblock %}
{% block title %}These days have bookings{% endblock %}
{% block subtitle %}You’re about to close {{ page.subject.label }} {{ range_text }}. Nothing has changed yet.{% endblock %}

{% block content %}
  {% set paid_orders = orders | selectattr("purchase.status", "eq", "paid") | list %}
  {% set closure_path = page.schedule.build_path(page.subject, page.month, "/closure") %}
  {% call forms.post_form(closure_path, class="card stack") %}
    {{ form.last_change_id() }}
    {{ forms.hidden_values({"first_date": date_range.first_date, "last_date": date_range.last_date}) }}
    {% for weekday in date_range.weekdays %}{{ forms.hidden_values({"weekdays": weekday}) }}{% endfor %}
    {{ ui.details([
      ("Ticket orders", orders | length | number),
      ("Tables", tables | length | number),
      ("To refund", paid_orders | sum(attribute="purchase.total_cents") | money),
    ]) }}
    <p class="secondary">Refunding cancels these bookings, and any made before you confirm, and emails each visitor. An order for several parks is refunded in full. Hotel stays aren’t affected.</p>
    <div class="cluster">
      <button class="button primary" formaction="{{ closure_path }}&amp;booking_action=cancel">Close, refund and notify</button>
      <button class="button" formaction="{{ closure_path }}&amp;booking_action=keep">Close and keep the bookings</button>
      <a class="button plain" href="{{ calendar_path }}">Don’t close</a>
    </div>
  {% endcall %}

  {% if orders %}
    <section class="stack">
      <h2>Ticket orders</h2>
      {% call ui.table(["Reference", "Date", "Status", "Total"], numeric=["Total"], class="even-columns") %}
        {% for order in orders[:MAX_ROW_COUNT] %}
          <tr>
            <td><a href="{{ build_purchase_path(order.purchase) }}">{{ order.purchase.reference }}</a></td>
            <td data-label="Date">{{ order.visit_date | date }}</td>
            <td data-label="Status">{{ statuses.booking_pill(order.purchase.status) }}</td>
            <td data-label="Total" class="numeric">{{ order.purchase.total_cents | money }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ overflow_note(orders) }}
    </section>
  {% endif %}

  {% if tables %}
    <section class="stack">
      <h2>Tables</h2>
      {% call ui.table(["Reference", "Time", "Restaurant", "Guests"], numeric=["Guests"], class="even-columns") %}
        {% for booking in tables[:MAX_ROW_COUNT] %}
          <tr>
            <td><a href="{{ build_table_path(booking) }}">{{ booking.reference }}</a></td>
            <td data-label="Time">{{ booking.slot_start | datetime }}</td>
            <td data-label="Restaurant">{{ booking.restaurant.name | english }}</td>
            <td data-label="Guests" class="numeric">{{ booking.party_size }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ overflow_note(tables) }}
    </section>
  {% endif %}
{% endblock %}
