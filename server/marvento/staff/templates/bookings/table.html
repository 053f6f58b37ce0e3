{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/status.html" as statuses %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/macros.html" as parts with context %}
{% set path = "/staff/tables/" ~ booking.id %}

{% block title %}{{ booking.reference }}{% endblock %}
{% block subtitle %}Table {{ statuses.booking_pill(booking.status) }}{% endblock %}
{% block back %}{{ ui.back_link("/staff/tables?day=" ~ booking.service_date, "Tables") }}{% endblock %}

{% block actions %}
  {% if booking.status == "confirmed" and user %}
    {{ forms.action_button(path ~ "/resend", "Resend email", icon="letter") }}
  {% endif %}
  {% if booking.status == "confirmed" and staff_user.is_administrator %}
    {{ forms.action_button(path ~ "/cancel", "Cancel table", class="danger", confirm="Cancel this table and email the visitor?") }}
  {% endif %}
{% endblock %}

{% block content %}
  <div class="columns">
    <section class="card">
      <h2>{{ booking.restaurant.name | english }}</h2>
      {{ ui.details([
        ("Time", booking.slot_start | datetime),
        ("Guests", booking.party_size),
        ("Notes", booking.notes or none),
        ("Booked", booking.created_at | datetime),
      ]) }}
    </section>
    {{ parts.visitor_card(user, booking.guest_name) }}
  </div>
{% endblock %}
