{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}

{% macro tile(path, icon, accent, title, detail) %}
  <a class="card tile" href="{{ path }}">
    {{ ui.badge(icon, accent) }}
    <span><strong>{{ title }}</strong><span class="hint">{{ detail }}</span></span>
    {{ ui.icon("chevron-right") }}
  </a>
{% endmacro %}

{% block back %}{% endblock %}
{% block title %}Catalogue{% endblock %}
{% block subtitle %}What visitors see and buy. Saved changes reach the app at once.{% endblock %}

{% block content %}
  <section class="tile-group">
    <h2>Dates and prices</h2>
    {% for schedule in schedules %}
      {{ tile(schedule.path, schedule.icon, "blue", schedule.title, schedule.description) }}
    {% endfor %}
    {{ tile("/staff/catalogue/affected-bookings", "warning", "blue", "Affected bookings", "Refund what is closed or archived.") }}
  </section>
  {% for heading, entities in entity_groups.items() %}
    {% set accent = loop.cycle("violet", "orange", "teal", "green") %}
    <section class="tile-group">
      <h2>{{ heading }}</h2>
      {% for entity in entities %}
        {% if not entity.is_singleton %}
          {{ tile(entity.path, entity.icon, accent, entity.plural, counts[entity.slug] | count_of(entity.singular)) }}
        {% elif counts[entity.slug] %}
          {{ tile(entity.build_record_path(resort_id), entity.icon, accent, entity.plural, "Contact and help points") }}
        {% endif %}
      {% endfor %}
    </section>
  {% endfor %}
{% endblock %}
