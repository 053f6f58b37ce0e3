{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}
{% from "catalogue/record_rows.html" import record_rows %}

{% macro build_path(show, page=1) %}{{ entity.path }}?{{ {"query": query, "show": show, "page": page} | urlencode }}{% endmacro %}

{% block title %}{{ entity.plural }}{% endblock %}
{% block actions %}
  {% if not entity.is_singleton %}
    <a class="button primary" href="{{ entity.path }}/new">{{ ui.icon("add") }}Add {{ entity.singular }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  <div class="list-tools">
    <form class="search-form" role="search">
      <input type="hidden" name="show" value="{{ show }}">
      <input type="search" name="query" value="{{ query }}" aria-label="Search {{ entity.plural | lower }}" placeholder="Search {{ entity.plural | lower }}">
      <button class="button icon-button" aria-label="Search">{{ ui.icon("search") }}</button>
    </form>
    <nav class="chip-row" aria-label="Filter">
      {% for list_filter, count in counts.items() if count or list_filter in (show, "active", "archived") %}
        {{ ui.chip(build_path(list_filter), (list_filter | label) ~ " · " ~ (count | number), list_filter == show) }}
      {% endfor %}
    </nav>
  </div>

  {% if rows %}
    {{ record_rows(entity, rows) }}
  {% elif query %}
    {{ ui.empty_state("search", "Nothing matches “" ~ query ~ "”", "Try fewer words, or another filter.") }}
  {% elif show == "untranslated" %}
    {{ ui.empty_state("check", "Everything is translated", "Records that lack one of the four languages appear here.") }}
  {% elif show == "archived" %}
    {{ ui.empty_state("archive", "Nothing is archived", "Archived records are hidden from visitors, and can be restored from here.") }}
  {% else %}
    {{ ui.empty_state(entity.icon, "Nothing here yet", "Add the first " ~ entity.singular ~ " to show it in the app.") }}
  {% endif %}

  {% if page_count > 1 %}
    <nav class="cluster spread" aria-label="Pages">
      <span class="secondary">Page {{ page }} of {{ page_count }}</span>
      <span class="cluster">
        {% if page > 1 %}<a class="button" href="{{ build_path(show, page - 1) }}">Previous</a>{% endif %}
        {% if page < page_count %}<a class="button" href="{{ build_path(show, page + 1) }}">Next</a>{% endif %}
      </span>
    </nav>
  {% endif %}
{% endblock %}
