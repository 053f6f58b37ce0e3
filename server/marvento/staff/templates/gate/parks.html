{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}Gate{% endblock %}
{% block subtitle %}Which entrance are you at?{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/staff/gate.css">{% endblock %}

{% block content %}
  <div class="grid">
    {% for park in parks %}
      <a class="card park-choice" href="/staff/gate/{{ park.id }}">
        {% if park.photo_ids %}<img src="{{ park.photo_ids[0] | photo_path }}" alt="">{% endif %}
        <div class="cluster spread"><h2>{{ park.name | english }}</h2>{{ ui.icon("chevron-right") }}</div>
      </a>
    {% else %}
      {{ ui.empty_state("scanner", "No parks yet", "An administrator adds them in the catalogue.") }}
    {% endfor %}
  </div>
{% endblock %}
