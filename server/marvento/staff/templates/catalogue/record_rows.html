{% import "macros/ui.html" as ui %}

{% macro record_rows(entity, rows) %}
  <ul class="record-list">
    {% for row in rows %}
      <li>
        <a href="{{ row.path }}">
          {% if row.photo_id %}
            <img class="thumbnail" src="{{ row.photo_id | photo_path }}?size=small" alt="" loading="lazy">
          {% else %}
            <span class="thumbnail">{{ ui.icon(entity.icon) }}</span>
          {% endif %}
          <span class="record-text">
            <span><strong>{{ row.title }}</strong><span class="hint">{{ row.summary }}</span></span>
            {% if row.is_archived %}
              {{ ui.pill("Archived") }}
            {% elif row.missing_languages %}
              {{ ui.pill("No " ~ row.missing_languages | join(", "), "warning") }}
            {% endif %}
          </span>
          {{ ui.icon("chevron-right") }}
        </a>
      </li>
    {% endfor %}
  </ul>
{% endmacro %}
