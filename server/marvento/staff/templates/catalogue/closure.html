{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% from "catalogue/affected_bookings.html" import booking_lists, booking_totals %}

{% set calendar_path = page.schedule.build_path(page.subject, date_range.first_date) %}

{% block back %}{{ ui.back_link(calendar_path, page.schedule.title) }}{% endblock %}
{% block title %}These days have bookings{% endblock %}
{% block subtitle %}You’re about to close {{ page.subject.label }} {{ range_text }}. Hotel stays aren’t affected. Nothing has changed yet.{% endblock %}

{% block content %}
  {% set closure_path = page.schedule.build_path(page.subject, page.month, "/closure") %}
  {% call forms.post_form(closure_path, class="card stack") %}
    {{ form.last_change_id() }}
    {{ forms.hidden_values({"first_date": date_range.first_date, "last_date": date_range.last_date}) }}
    {% for weekday in date_range.weekdays %}{{ forms.hidden_values({"weekdays": weekday}) }}{% endfor %}
    {{ booking_totals(bookings) }}
    <div class="cluster choice-buttons">
      <button class="button primary" formaction="{{ closure_path }}&amp;booking_action=cancel">Close, refund and notify</button>
      <button class="button" formaction="{{ closure_path }}&amp;booking_action=keep">Close and keep the bookings</button>
      <a class="button plain" href="{{ calendar_path }}">Don’t close</a>
    </div>
  {% endcall %}
  {{ booking_lists(bookings) }}
{% endblock %}
