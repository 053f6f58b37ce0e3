{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Live board{% endblock %}
{% block subtitle %}Visitors see each change at once.{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/staff/live.css">{% endblock %}

{% block actions %}
  <a class="button" href="/staff/live/notices">{{ ui.icon("bell") }}Notices</a>
  {% if park_id %}
    {{ forms.action_button(
      "/staff/live/parks/" ~ park_id ~ "/weather-closure", "Close for weather", icon="storm", class="danger",
      confirm="Close every outdoor ride in " ~ (parks | selectattr("id", "eq", park_id) | first).name | english ~ "?",
    ) }}
  {% endif %}
{% endblock %}

{% block content %}
  <nav class="chip-row" aria-label="Park">
    {% for park in parks %}{{ ui.chip(build_board_path(park.id, poi_type), park.name | english, park.id == park_id) }}{% endfor %}
    {{ ui.chip(build_board_path(none, poi_type), "Outside the parks", park_id is none) }}
  </nav>

  <div id="board" class="stack" data-refresh-seconds="15">
    {% if park_id and weather_closed_count %}
      {% call ui.alert("Closed for weather: " ~ weather_closed_count | count_of("place"), "warning") %}
        {{ forms.action_button("/staff/live/parks/" ~ park_id ~ "/lift-weather-closure", "Lift weather closure") }}
      {% endcall %}
    {% endif %}
    {% for notice in notices %}{{ ui.alert("Notice: " ~ notice.text | english) }}{% endfor %}

    {% if rows %}
      <nav class="tabs" aria-label="Type">
        {% for key, label in type_labels.items() %}
          <a href="{{ build_board_path(park_id, key) }}" {% if key == poi_type %}aria-current="true"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
      <div class="board">
        {% for row in rows %}{% include "live/row.html" %}{% endfor %}
      </div>
    {% else %}
      {{ ui.empty_state("pulse", "Nothing here yet", "Rides, shows and shops appear once they’re in the catalogue.") }}
    {% endif %}
  </div>
{% endblock %}
