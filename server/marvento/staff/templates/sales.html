{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Sales{% endblock %}
{% block subtitle %}Counted on the day of the payment or refund.{% endblock %}

{% block content %}
  <form class="card stack" action="/staff/sales/export">
    <h2>Export for accounting</h2>
    <div class="grid">{{ forms.field(form.first_date) }}{{ forms.field(form.last_date) }}</div>
    {{ forms.field(form.csv_format) }}
    <div><button class="button primary">{{ ui.icon("download") }}Download CSV</button></div>
  </form>

  <section class="stack">
    <h2>Last {{ days | length }} days</h2>
    {% set amount_headings = ["Tickets", "Hotels", "Refunds", "Net"] %}
    {% call ui.table(["Date"] + amount_headings, numeric=amount_headings) %}
      {% for revenue in days | reverse %}
        <tr>
          <td><strong>{{ revenue.day | date }}</strong></td>
          <td class="numeric" data-label="Tickets">{{ revenue.ticket_cents | money }}</td>
          <td class="numeric" data-label="Hotels">{{ revenue.hotel_cents | money }}</td>
          <td class="numeric" data-label="Refunds">{{ (-revenue.refunded_cents) | money }}</td>
          <td class="numeric" data-label="Net"><strong>{{ revenue.net_cents | money }}</strong></td>
        </tr>
      {% endfor %}
    {% endcall %}
  </section>
{% endblock %}
