{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}Change log{% endblock %}
{% block subtitle %}Who changed what, newest first.{% endblock %}

{% block content %}
  {% if entries %}
    {% call ui.table(["Change", "Who", "When"]) %}
      {% for entry in entries %}
        <tr>
          <td>{{ entry.description }}</td>
          <td class="secondary">{{ entry.author }}</td>
          <td class="secondary nowrap">{{ entry.created_at | datetime }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty_state("history", "No changes yet", "Closures, edits and refunds appear here as staff make them.") }}
  {% endif %}
  <nav class="cluster" aria-label="Pages">
    {% if has_newer %}<a class="button" href="/staff/changes">Newest</a>{% endif %}
    {% if has_older %}<a class="button" href="/staff/changes?before={{ entries[-1].id }}">Older changes</a>{% endif %}
  </nav>
{% endblock %}
