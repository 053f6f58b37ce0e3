{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% from "macros/changes.html" import change_table %}

{% block title %}Change log{% endblock %}
{% block subtitle %}Who changed what, newest first.{% endblock %}

{% block content %}
  {% if entries %}
    {{ change_table(entries) }}
  {% else %}
    {{ ui.empty_state("history", "No changes yet", "Closures, edits and refunds appear here as staff make them.") }}
  {% endif %}
  <nav class="cluster" aria-label="Pages">
    {% if has_newer %}<a class="button" href="/staff/changes">Newest</a>{% endif %}
    {% if has_older %}<a class="button" href="/staff/changes?before={{ entries[-1].id }}">Older changes</a>{% endif %}
  </nav>
{% endblock %}
