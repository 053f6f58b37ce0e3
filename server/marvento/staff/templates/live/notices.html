{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Notices{% endblock %}
{% block subtitle %}Shown on the app’s Home and Map until they expire.{% endblock %}
{% block back %}{{ ui.back_link("/staff/live", "Live board") }}{% endblock %}

{% block content %}
  {% if notices %}
    {% call ui.table(["Showing now", "Where", "Until", ""]) %}
      {% for notice in notices %}
        <tr>
          <td><strong>{{ notice.text | english }}</strong></td>
          <td data-label="Where">{{ park_names.get(notice.park_id, "Archived park") if notice.park_id else "Whole resort" }}</td>
          <td data-label="Until" class="nowrap">{{ notice.expires_at | datetime }}</td>
          <td class="actions">
            <div class="cluster">{{ forms.action_button("/staff/live/notices/" ~ notice.id ~ "/withdraw", "Withdraw", confirm="Remove this notice from the app?") }}</div>
          </td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% endif %}

  {% call forms.post_form("/staff/live/notices", form, class="card stack") %}
    <h2>New notice</h2>
    {% for field in form %}{{ forms.field(field) }}{% endfor %}
    <div><button class="button primary">Publish notice</button></div>
  {% endcall %}
{% endblock %}
