{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/status.html" as statuses %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/macros.html" as parts with context %}
{% set path = "/staff/bookings/" ~ purchase.id %}

{% block title %}{{ purchase.reference }}{% endblock %}
{% block subtitle %}{{ "Tickets" if order else "Hotel stay" }} {{ statuses.booking_pill(purchase.status) }}{% endblock %}
{% block back %}{{ ui.back_link("/staff/bookings", "Bookings") }}{% endblock %}

{% block actions %}
  {% if purchase.is_confirmed and user %}
    {{ forms.action_button(path ~ "/resend", "Resend email", icon="letter") }}
  {% endif %}
  {% if purchase.status == "paid" and staff_user.is_administrator %}
    {{ forms.action_button(
      path ~ "/refund", "Refund " ~ purchase.total_cents | money, class="danger",
      confirm="Cancel this booking and refund it in full? This can’t be undone.",
    ) }}
  {% endif %}
{% endblock %}

{% block content %}
  {% if order and purchase.is_confirmed %}
    <section id="tickets" class="card">
      <h2>Tickets</h2>
      <ul class="rows">
        {% for ticket in order.tickets %}
          <li>
            <strong>{{ ticket.position }}. {{ ticket.holder_type | label }}</strong>
            <div class="cluster">
              {% for park_id in ticket.park_ids %}
                {% set admission = ticket.admissions | selectattr("park_id", "eq", park_id) | first %}
                {% if admission is defined %}
                  {{ ui.pill("Entered " ~ park_names[park_id] ~ " at " ~ admission.admitted_at | time, "success") }}
                {% elif order.visit_date == today %}
                  {{ forms.action_button(path ~ "/admissions/" ~ park_id, "Admit to " ~ park_names[park_id], {"position": ticket.position}, class="primary") }}
                {% else %}
                  {{ ui.pill(park_names[park_id] ~ ": not used") }}
                {% endif %}
              {% endfor %}
            </div>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}

  <div class="columns">
    <div class="stack">
      <section class="card">
        <h2>{{ summary.title }}</h2>
        {{ ui.details(summary.details) }}
      </section>
      {{ parts.visitor_card(user, stay.guest_name if stay else none) }}
    </div>

    <section class="card">
      <h2>Payment</h2>
      {{ ui.details([
        ("Total", purchase.total_cents | money),
        ("Ordered", purchase.created_at | datetime),
        ("Paid", purchase.paid_at | datetime if purchase.paid_at else none),
        ("Reason", purchase.failure_reason | label if purchase.failure_reason else none),
        ("Payment reference", purchase.payment_ref),
      ]) }}
      <div class="stack">
        {% for refund in refunds %}
          {% set amount = refund.amount_cents | money %}
          {% if refund.completed_at %}
            {{ ui.alert(amount ~ " was refunded on " ~ refund.completed_at | datetime ~ ".", "success") }}
          {% elif refund.failure_count %}
            {{ ui.alert("The gateway hasn’t accepted the refund of " ~ amount ~ " yet. It’s retried automatically.", "warning") }}
          {% else %}
            {{ ui.alert("A refund of " ~ amount ~ " is on its way.") }}
          {% endif %}
        {% endfor %}
        {% if purchase.status == "used" %}
          <p class="hint">A ticket has been used, so this order can’t be refunded.</p>
        {% endif %}
      </div>
    </section>
  </div>
{% endblock %}
