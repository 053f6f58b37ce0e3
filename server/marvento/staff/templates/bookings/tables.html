{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/status.html" as statuses %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/macros.html" as parts with context %}

{% block title %}Tables{% endblock %}
{% block subtitle %}{{ form.day.data | date if not form.errors }}{% endblock %}

{% block content %}
  {{ parts.day_filter(form) }}

  {% for _, tables in bookings | groupby("restaurant_id") %}
    <section class="stack">
      <div class="cluster spread">
        <h2>{{ tables[0].restaurant.name | english }}</h2>
        <span class="secondary">{{ tables | length | count_of("table") }} · {{ tables | rejectattr("status", "eq", "no_show") | sum(attribute="party_size") | count_of("guest") }}</span>
      </div>
      {% call ui.table(["Time", "Name and notes", "Guests", "Status", ""], class="day-list") %}
        {% for booking in tables %}
          <tr id="table-{{ booking.id }}">
            <td><strong>{{ booking.slot_start | time }}</strong></td>
            <td>
              <a class="row-link" href="/staff/tables/{{ booking.id }}">{{ booking.guest_name or booking.reference }}</a>
              <p class="hint">{{ booking.notes }}</p>
            </td>
            <td data-label="Guests">{{ booking.party_size }}</td>
            <td data-label="Status">{{ statuses.booking_pill(booking.status) }}</td>
            <td class="actions">
              {%- if booking.service_date <= today %}
                {% call forms.post_form("/staff/tables/" ~ booking.id ~ "/attendance", class="cluster") %}
                  {{ forms.hidden_values({"venue_id": form.venue_id.data}) }}
                  {% for status in ("completed", "no_show") if status != booking.status %}
                    <button class="button" name="status" value="{{ status }}">{{ status | label }}</button>
                  {% endfor %}
                {% endcall %}
              {% endif -%}
            </td>
          </tr>
        {% endfor %}
      {% endcall %}
    </section>
  {% else %}
    {{ ui.empty_state("chef-hat", "No tables booked", "Try another date or restaurant.") }}
  {% endfor %}
{% endblock %}
