{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% from "catalogue/affected_bookings.html" import booking_lists, booking_totals %}

{% block back %}{{ ui.back_link(record_path, record_title) }}{% endblock %}
{% block title %}This {{ entity.singular }} has bookings{% endblock %}
{% block subtitle %}You’re about to archive {{ record_title }}. Nothing has changed yet.{% endblock %}

{% block content %}
  {% call forms.post_form(request.url.path, class="card stack") %}
    {{ booking_totals(bookings) }}
    <div class="cluster choice-buttons">
      <button class="button primary" formaction="{{ request.url.path }}?booking_action=cancel">Archive, {{ "refund" if bookings.purchases else "cancel" }} and notify</button>
      <button class="button" formaction="{{ request.url.path }}?booking_action=keep">Archive and keep the bookings</button>
      <a class="button plain" href="{{ record_path }}">Don’t archive</a>
    </div>
  {% endcall %}
  {{ booking_lists(bookings) }}
{% endblock %}
