{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/changes.html" import change_table %}
{% from "catalogue/affected_bookings.html" import unserved_tables_warning %}

{% set schedule = page.schedule %}

{% block head %}
  {{ super() }}
  <link rel="stylesheet" href="/static/staff/catalogue/schedule.css">
  <script type="module" src="/static/staff/catalogue/range-picker.js"></script>
{% endblock %}

{% block title %}{{ schedule.title }}{% endblock %}
{% block subtitle %}{{ schedule.description }} Click a first and a last day, or type the dates.{% endblock %}

{% block content %}
  {% if conflicts %}
    <section class="stack">
      {{ ui.alert("This was changed while you had the page open, so your change isn’t saved yet. Check what changed, then send yours again to apply it to the days you chose.", "danger") }}
      {{ change_table(conflicts) }}
    </section>
  {% endif %}
  {{ unserved_tables_warning(unserved_tables, "range-form") }}

  <div class="schedule">
    <section class="stack">
      <form class="field" action="{{ schedule.path }}">
        <label class="field-label" for="subject">{{ schedule.subject_label }}</label>
        <select id="subject" name="subject" data-submit-on-change>
          {% for option in page.subjects %}
            <option value="{{ option.key }}" {% if option == page.subject %}selected{% endif %}>{{ option.label }}</option>
          {% endfor %}
        </select>
        <input type="hidden" name="month" value="{{ page.month }}">
      </form>
      <div class="cluster spread">
        <a class="button icon-button" href="{{ schedule.build_path(page.subject, previous_month) }}" aria-label="Previous month">{{ ui.icon("chevron-left") }}</a>
        <h2>{{ page.month.strftime("%B %Y") }}</h2>
        <a class="button icon-button" href="{{ schedule.build_path(page.subject, next_month) }}" aria-label="Next month">{{ ui.icon("chevron-right") }}</a>
      </div>
      <div id="month" class="month">
        {% for _, label in form.weekdays.choices %}<span class="hint" aria-hidden="true">{{ label }}</span>{% endfor %}
        {% for _ in range(page.month.weekday()) %}<span></span>{% endfor %}
        {% for day in dates %}
          {% set cell = cells.get(day) %}
          {% set lines = [cell.headline] + cell.details if cell else [schedule.empty_label] %}
          <button type="button" class="day {{ 'is-empty' if not cell }} {{ 'is-sold-out' if cell and cell.is_sold_out }}" value="{{ day }}" data-weekday="{{ day.strftime('%a') | lower }}" aria-label="{{ day | date }}: {{ lines | join(', ') }}" {% if day < page.today %}disabled{% endif %} {% if day == page.today %}aria-current="date"{% endif %}>
            <strong>{{ day.day }}</strong>
            {% for line in lines %}<span>{{ line }}</span>{% endfor %}
          </button>
        {% endfor %}
      </div>
    </section>

    {% call forms.post_form(schedule.build_path(page.subject, page.month), form, class="card stack", id="range-form") %}
      {{ form.last_change_id() }}
      <h2>Change {{ page.subject.label }}</h2>
      <div class="field-pair">{{ forms.field(form.first_date) }}{{ forms.field(form.last_date) }}</div>
      {{ forms.field(form.weekdays) }}
      <div class="range-values">
        {% for field in form if field.type == "ParsedField" %}{{ forms.field(field) }}{% endfor %}
      </div>
      <button class="button primary">{{ schedule.submit_label }}</button>
      {% if can_close %}
        <button class="button danger" formaction="{{ schedule.build_path(page.subject, page.month, '/closure') }}">Close these days</button>
        <p class="hint">Before days with bookings close, you see the bookings and choose what happens to them.</p>
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
