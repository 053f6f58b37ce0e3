{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "bookings/macros.html" as parts with context %}

{% block title %}Hotel arrivals{% endblock %}
{% block subtitle %}{{ form.day.data | date if not form.errors }}{% endblock %}

{% block content %}
  {{ parts.day_filter(form) }}

  {% for _, hotel_stays in stays | groupby("hotel_id") %}
    <section class="stack">
      <div class="cluster spread">
        <h2>{{ hotel_stays[0].hotel.name | english }}</h2>
        <span class="secondary">{{ hotel_stays | length | count_of("room") }}</span>
      </div>
      {% call ui.table(["Name", "Room", "Guests", "Leaves", "Reference"], class="even-columns") %}
        {% for stay in hotel_stays | sort(attribute="guest_name") %}
          <tr>
            <td><a class="row-link" href="/staff/bookings/{{ stay.id }}">{{ stay.guest_name or "Deleted account" }}</a></td>
            <td data-label="Room">{{ stay.room_type.name | english }}</td>
            <td data-label="Guests">{{ stay.adults | count_of("adult") }}{{ ", " ~ stay.children | count_of("child", "children") if stay.children }}</td>
            <td data-label="Leaves">{{ stay.check_out | date }}</td>
            <td data-label="Reference">{{ stay.purchase.reference }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
    </section>
  {% else %}
    {{ ui.empty_state("bed", "No arrivals", "Try another date or hotel.") }}
  {% endfor %}
{% endblock %}
