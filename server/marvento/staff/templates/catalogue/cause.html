{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% from "catalogue/affected_bookings.html" import booking_lists, booking_totals %}

{% block back %}{{ ui.back_link("/staff/catalogue/affected-bookings", "Affected bookings") }}{% endblock %}
{% block title %}{{ cause.title }}{% endblock %}
{% block subtitle %}These visitors still hold their bookings. Cancel them all here, or open one to deal with it alone.{% endblock %}

{% block content %}
  {% call forms.post_form(request.url.path, class="card stack", confirm="Cancel " ~ bookings.format_counts() ~ "? This can’t be undone.") %}
    {{ booking_totals(bookings) }}
    <div class="cluster choice-buttons">
      <button class="button primary">{{ "Cancel, refund and notify" if bookings.purchases else "Cancel and notify" }}</button>
    </div>
  {% endcall %}
  {{ booking_lists(bookings) }}
{% endblock %}
