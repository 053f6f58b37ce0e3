{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/status.html" as statuses %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Bookings{% endblock %}
{% block subtitle %}Tickets, hotel stays and tables.{% endblock %}

{% block content %}
  <form class="form-row" role="search">
    {{ forms.field(form.query, autofocus=results is none) }}
    <button class="button primary">{{ ui.icon("search") }}Search</button>
  </form>

  {% if results %}
    {% call ui.table(["Reference", "Booking", "Date", "Status"]) %}
      {% for result in results %}
        <tr>
          <td><a class="row-link" href="{{ result.path }}">{{ result.reference }}</a></td>
          <td><strong>{{ result.title }}</strong> <span class="secondary">· {{ result.detail }}</span></td>
          <td data-label="Date" class="nowrap">{{ result.day | date }}</td>
          <td data-label="Status">{{ statuses.booking_pill(result.status) }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% elif results is none %}
    {{ ui.empty_state("ticket", "Find a visitor’s booking", "Type a reference such as 7KQ2M-X9HD4, or the email they sign in with.") }}
  {% else %}
    {{ ui.empty_state("search", "No bookings found", "Type the whole reference or address, or ask for another address.") }}
  {% endif %}
{% endblock %}
