{# A tone is one of: success, warning, danger, info, neutral. #}

{% macro icon(name) %}
  <svg class="icon" aria-hidden="true"><use href="/static/staff/icons.svg#{{ name }}"></use></svg>
{%- endmacro %}

{% macro brand() %}
  <a class="brand" href="/staff/"><img src="/static/staff/logo.svg" alt="" width="36" height="36">Marvento <span>Staff</span></a>
{% endmacro %}

{% macro back_link(path, label) %}
  <a class="back-link" href="{{ path }}">{{ icon("chevron-left") }}{{ label }}</a>
{% endmacro %}

{% macro pill(text, tone="neutral") %}
  <span class="pill {{ tone }}">{{ text }}</span>
{% endmacro %}

{% macro badge(icon_name, accent="blue") %}
  <span class="badge {{ accent }}">{{ icon(icon_name) }}</span>
{% endmacro %}

{% macro alert(message, tone="info", class="") %}
  <div class="alert {{ tone }} {{ class }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon({"success": "check", "info": "info"}.get(tone, "warning")) }}
    <p>{{ message }}</p>
    {% if caller is defined %}{{ caller() }}{% endif %}
  </div>
{% endmacro %}

{% macro empty_state(icon_name, heading, advice) %}
  <div class="empty-state">
    {{ badge(icon_name) }}
    <h2>{{ heading }}</h2>
    <p class="secondary">{{ advice }}</p>
    {% if caller is defined %}{{ caller() }}{% endif %}
  </div>
{% endmacro %}

{% macro chip(path, label, is_current) %}
  <a class="chip" href="{{ path }}" {% if is_current %}aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{# The caller supplies the rows. On a phone each row becomes a block, and a cell shows its data-label. #}
{% macro table(headings, numeric=(), class="") %}
  <div class="table-frame">
    <table class="{{ class }}">
      <thead>
        <tr>
          {% for heading in headings %}
            <th scope="col" {% if heading in numeric %}class="numeric"{% endif %}>{{ heading }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{% endmacro %}

{% macro details(pairs) %}
  <dl class="details">
    {% for label, value in pairs if value is not none %}
      <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
    {% endfor %}
  </dl>
{% endmacro %}
