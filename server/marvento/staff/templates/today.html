{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/status.html" as statuses %}

{% macro card_header(icon_name, accent, heading, figure) %}
  <header class="card-header">
    {{ ui.badge(icon_name, accent) }}
    <h2>{{ heading }}</h2>
    <span class="figure">{{ figure }}</span>
  </header>
{% endmacro %}

{% block title %}Today{% endblock %}
{% block subtitle %}{{ day | date }}, since {{ day_start | time }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/staff/today.css">{% endblock %}

{% block content %}
  <div id="figures" class="stack" data-refresh-seconds="30">
    {% if stuck_refund_count %}
      {{ ui.alert(stuck_refund_count | count_of("refund") ~ " waiting for the payment gateway. Retries are automatic; call the provider if this lasts.", "danger") }}
    {% endif %}
    {% if stuck_mail_count %}
      {{ ui.alert(stuck_mail_count | count_of("email") ~ " waiting for the mail server. Retries are automatic; call the provider if this lasts.", "danger") }}
    {% endif %}
    {% if has_affected_bookings %}
      {% call ui.alert("Visitors still hold bookings for something that is archived, closed or rescheduled.", "warning") %}
        <a class="button" href="/staff/catalogue/affected-bookings">Review bookings</a>
      {% endcall %}
    {% endif %}

    <div class="grid">
      {% for attendance in parks %}
        <section class="card park-card">
          {% if attendance.park.photo_ids %}<img src="{{ attendance.park.photo_ids[0] | photo_path }}" alt="">{% endif %}
          <div class="cluster spread">
            <h2>{{ attendance.park.name | english }}</h2>
            {% if attendance.hours %}
              {{ ui.pill(attendance.hours.open_time | time ~ "–" ~ attendance.hours.close_time | time, "info") }}
            {% else %}
              {{ ui.pill("Closed today") }}
            {% endif %}
          </div>
          <p><span class="figure">{{ attendance.admitted_count | number }}</span> <span class="secondary">admitted of {{ attendance.expected_count | number }} expected</span></p>
          <progress value="{{ attendance.admitted_count }}" max="{{ attendance.expected_count or 1 }}" aria-label="Admitted"></progress>
        </section>
      {% endfor %}
    </div>

    <div class="card-columns">
      <div class="stack">
        <section class="card">
          {{ card_header("wallet", "green", "Revenue", revenue.net_cents | money) }}
          {{ ui.details([
            ("Tickets", revenue.ticket_cents | money),
            ("Hotels", revenue.hotel_cents | money),
            ("Refunds", (-revenue.refunded_cents) | money),
          ]) }}
        </section>

        <section class="card">
          {% set room_count = hotels | sum(attribute="room_count") %}
          {{ card_header("bed", "violet", "Hotel occupancy", "{:.0%}".format(hotels | sum(attribute="reserved_count") / (room_count or 1))) }}
          <ul class="rows">
            {% for occupancy in hotels %}
              <li>
                <a href="/staff/arrivals?venue_id={{ occupancy.hotel.id }}">{{ occupancy.hotel.name | english }}</a>
                <span class="secondary">{{ occupancy.reserved_count | number }} of {{ occupancy.room_count | count_of("room") }}</span>
                <progress value="{{ occupancy.reserved_count }}" max="{{ occupancy.room_count or 1 }}" aria-label="Rooms booked"></progress>
              </li>
            {% else %}
              <li class="secondary">No rooms are on sale tonight.</li>
            {% endfor %}
          </ul>
        </section>
      </div>

      <div class="stack">
        <section class="card">
          {{ card_header("ferris-wheel", "orange", "Rides down", rides_down | length) }}
          <ul class="rows scrollable">
            {% for row in rides_down %}
              <li><a href="{{ build_row_path(row.poi) }}">{{ row.poi.name | english }}</a>{{ statuses.live_pill(row) }}</li>
            {% else %}
              <li class="secondary">No ride is closed during its hours.</li>
            {% endfor %}
          </ul>
        </section>

        <section class="card">
          {{ card_header("pulse", "teal", "Stale feeds", stale_feeds | length) }}
          <ul class="rows scrollable">
            {% for row in stale_feeds %}
              <li>
                <a href="{{ build_row_path(row.poi) }}">{{ row.poi.name | english }}</a>
                <span class="secondary">{{ "Since " ~ row.reading.confirmed_at | recent(now) if row.reading else "Never reported" }}</span>
              </li>
            {% else %}
              <li class="secondary">Every open ride reported in the last 10 minutes.</li>
            {% endfor %}
          </ul>
        </section>

        <section class="card">
          {{ card_header("chef-hat", "pink", "Restaurant guests", restaurants | sum(attribute=1) | number) }}
          <ul class="rows">
            {% for restaurant, guest_count in restaurants %}
              <li><a href="/staff/tables?venue_id={{ restaurant.id }}">{{ restaurant.name | english }}</a><strong>{{ guest_count | number }}</strong></li>
            {% else %}
              <li class="secondary">No tables are booked.</li>
            {% endfor %}
          </ul>
        </section>
      </div>
    </div>

    <p class="hint">
      Updated at {{ now | time }}.
      {{ "No refunds or emails are stuck." if not stuck_refund_count and not stuck_mail_count }}
    </p>
  </div>
{% endblock %}
