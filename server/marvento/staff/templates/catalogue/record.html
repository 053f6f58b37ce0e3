{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% from "catalogue/menu_editor.html" import menu_editor with context %}
{% from "catalogue/record_fields.html" import record_field with context %}
{% from "catalogue/record_rows.html" import record_rows %}
{% from "catalogue/affected_bookings.html" import unserved_tables_warning %}

{% block head %}
  {{ super() }}
  <link rel="stylesheet" href="/static/staff/catalogue/record-form.css">
  <script type="module" src="/static/staff/catalogue/list-editor.js"></script>
  <script type="module" src="/static/staff/catalogue/map-picker.js"></script>
  <script type="module" src="/static/staff/catalogue/photo-picker.js"></script>
  <script type="module" src="/static/staff/catalogue/save-button.js"></script>
{% endblock %}

{% block back %}{{ super() if entity.is_singleton else ui.back_link(entity.path, entity.plural) }}{% endblock %}
{% block title %}{{ row.title if record else "New " ~ entity.singular }}{% endblock %}
{% block subtitle %}
  {% if record %}
    {{ entity.singular | capitalize }} · Last saved {{ record.updated_at | datetime }} · <span class="record-id">ID {{ record.id }}</span>
  {% elif "name" in form or "title" in form or "sections" in form %}
    Spanish is required. Visitors see it in place of any language you leave empty.
  {% endif %}
{% endblock %}

{% block actions %}
  {% if record and not record.is_archived and not entity.is_singleton %}
    {{ forms.action_button(
      entity.path ~ "/" ~ record.id ~ "/archive", "Archive", icon="archive",
      confirm="Archive “" ~ row.title ~ "”? It disappears from the app until you restore it. If it has bookings, you see them first.",
    ) }}
  {% endif %}
{% endblock %}

{% block content %}
  {% if record and record.is_archived %}
    {% call ui.alert("This " ~ entity.singular ~ " is archived. Visitors can’t see it." ~ (" It still has " ~ kept_bookings.format_counts() ~ " coming up." if kept_bookings else ""), "warning") %}
      {% if kept_bookings %}<a class="button" href="/staff/catalogue/affected-bookings">Review bookings</a>{% endif %}
      {{ forms.action_button(entity.path ~ "/" ~ record.id ~ "/restore", "Restore", icon="restart") }}
    {% endcall %}
  {% endif %}

  {% if conflicts is not none %}
    <section class="stack">
      {{ ui.alert("Someone else saved this while you were editing, so your changes aren’t saved yet. Saving again replaces their version with yours: first copy over anything you want to keep.", "danger") }}
      {% if conflicts %}
        {% call ui.table(["Field", "Their version", "Yours"], class="even-columns") %}
          {% for conflict in conflicts %}
            <tr>
              <td><strong>{{ conflict.labels | join(" · ") }}</strong></td>
              <td data-label="Their version">{{ conflict.stored_text or "Empty" }}</td>
              <td data-label="Yours">{{ conflict.submitted_text or "Empty" }}</td>
            </tr>
          {% endfor %}
        {% endcall %}
      {% endif %}
    </section>
  {% endif %}

  {{ unserved_tables_warning(unserved_tables, "record-form") }}

  {% if child_lists %}
    <div class="columns">
      {% for child, rows in child_lists %}
        <section class="child-list">
          <div class="cluster spread">
            <h2>{{ child.singular | capitalize if child.parent_column == "id" else child.plural }}</h2>
            {% if not (rows and child.parent_column == "id") %}
              <a class="button plain" href="{{ child.path }}/new?parent={{ record.id }}">{{ ui.icon("add") }}Add {{ child.singular }}</a>
            {% endif %}
          </div>
          {% if rows %}{{ record_rows(child, rows) }}{% else %}<p class="no-rows secondary">No {{ child.singular }} yet.</p>{% endif %}
        </section>
      {% endfor %}
    </div>
  {% endif %}

  {% call forms.post_form(request.url.path, form, is_multipart=true, id="record-form") %}
    {{ form.version() }}
    {% for heading, names in form.groups.items() %}
      <section class="card stack">
        <h2>{{ heading }}</h2>
        <div class="field-grid">
          {% for name in names %}{{ record_field(form[name]) }}{% endfor %}
        </div>
      </section>
    {% endfor %}
    {% if "sections" in form %}{{ menu_editor(form) }}{% endif %}
    <div class="save-bar">
      <button class="button primary">{{ ui.icon("check") }}Save {{ entity.singular }}</button>
    </div>
  {% endcall %}
{% endblock %}
