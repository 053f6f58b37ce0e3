{# Import `with context`: the macros read `csrf_token`, `request` and `staff_user`. #}
{% import "macros/ui.html" as ui %}

{# Passing `form` shows its errors above the fields, and asks before unsaved edits are discarded. #}
{% macro post_form(action, form=none, class="stack", is_multipart=false, confirm=none, id=none, checks_session=true) %}
  <form method="post" action="{{ action }}" novalidate{{ {
    "id": id,
    "class": class,
    "enctype": "multipart/form-data" if is_multipart else none,
    "data-confirm": confirm,
    "data-check-session": "" if checks_session and staff_user else none,
    "data-guard-edits": none if form is none else "unsaved" if request.method == "POST" else "",
  } | xmlattr }}>
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    {% if form is not none and form.errors %}
      {% for message in form.form_errors or ["Nothing was saved. Check the marked fields."] %}
        {{ ui.alert(message, "danger") }}
      {% endfor %}
    {% endif %}
    {{ caller() }}
  </form>
{% endmacro %}

{% macro hidden_values(values) %}
  {% for name, value in values.items() %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
{% endmacro %}

{% macro action_button(action, label, values={}, class="", icon=none, confirm=none, aria_label=none) %}
  {% call post_form(action, class="inline-form", confirm=confirm) %}
    {{ hidden_values(values) }}
    <button class="button {{ class }}"{{ {"aria-label": aria_label} | xmlattr }}>{% if icon %}{{ ui.icon(icon) }}{% endif %}{{ label }}</button>
  {% endcall %}
{% endmacro %}

{% macro field_messages(field) %}
  <div id="{{ field.id }}-messages" class="field-messages">
    {%- for error in field.errors %}<p class="field-error">{{ error }}</p>{% endfor %}
    {%- if field.description %}<p class="hint">{{ field.description }}</p>{% endif -%}
  </div>
{% endmacro %}

{# Renders any WTForms field. Further keyword arguments become attributes of the input. #}
{% macro field(field, note=none) %}
  {% set attributes = dict(kwargs, aria_describedby=field.id ~ "-messages", aria_invalid="true" if field.errors else false) %}
  {% if field.type == "TranslatedTextField" %}
    {{ translations(field) }}
  {% elif field.type == "HiddenField" %}
    {{ field() }}
  {% elif field.type == "BooleanField" %}
    <div class="field">
      <label class="choice">{{ field(**attributes) }}{{ field.label.text }}</label>
      {{ field_messages(field) }}
    </div>
  {% elif field.type in ("RadioField", "SelectMultipleField") %}
    {{ choices(field) }}
  {% else %}
    <div class="field">
      <div class="field-label">{{ field.label() }}{% if note %}{{ ui.pill(note, "warning") }}{% endif %}</div>
      {{ field(**attributes) }}
      {{ field_messages(field) }}
    </div>
  {% endif %}
{% endmacro %}

{% macro choices(field) %}
  <fieldset class="field" aria-describedby="{{ field.id }}-messages">
    <legend>{{ field.label.text }}</legend>
    <div class="cluster">
      {% for value, label, is_selected, _ in field.iter_choices() %}
        <label class="chip">
          <input type="{{ 'radio' if field.type == 'RadioField' else 'checkbox' }}" name="{{ field.name }}" value="{{ value }}" {% if is_selected %}checked{% endif %}>{{ label }}
        </label>
      {% endfor %}
    </div>
    {{ field_messages(field) }}
  </fieldset>
{% endmacro %}

{% macro translations(group) %}
  <fieldset class="field">
    <legend>{{ group.label.text }}</legend>
    <div class="translations">
      {% for language in group %}
        {{ field(language, note="Missing" if group.data and not language.data else none, lang=language.short_name) }}
      {% endfor %}
    </div>
    {% if group.description %}<p class="hint">{{ group.description }}</p>{% endif %}
  </fieldset>
{% endmacro %}
