{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% from "catalogue/record_fields.html" import item_buttons with context %}

{% macro list_errors(field) %}
  {% for error in field.errors if error is string %}<p class="field-error">{{ error }}</p>{% endfor %}
{% endmacro %}

{% macro dish(item) %}
  {% set name, price_cents = item["name"].data, item["price_cents"].data %}
  <details class="dish" data-item data-list="items" {% if item.errors or not name %}open{% endif %}>
    <summary>
      <strong>{{ name | english or "New dish" }}</strong>
      {% if item.list_missing_languages() %}{{ ui.pill("Untranslated", "warning") }}{% endif %}
      <span class="numeric">{% if price_cents is not none and not item.errors %}{{ price_cents | money }}{% endif %}</span>
      {{ ui.icon("chevron-down") }}
    </summary>
    <div class="field-grid">
      {% for field in item %}{{ forms.field(field) }}{% endfor %}
      {{ item_buttons("dish") }}
    </div>
  </details>
{% endmacro %}

{% macro section(section_form) %}
  <section class="card stack" data-item data-list="sections">
    <div class="cluster spread"><h2 class="menu-section-heading">Section</h2>{{ item_buttons("section") }}</div>
    {{ forms.field(section_form["title"]) }}
    <div class="dishes">
      {% for item in section_form["items"] %}{{ dish(item.form) }}{% endfor %}
      <button class="button plain" type="button" data-template="blank-dish">{{ ui.icon("add") }}Add dish</button>
    </div>
    {{ list_errors(section_form["items"]) }}
  </section>
{% endmacro %}

{% macro menu_editor(form) %}
  <div class="stack menu-sections">
    {% for entry in form.sections %}{{ section(entry.form) }}{% endfor %}
    <button class="button" type="button" data-template="blank-section">{{ ui.icon("add") }}Add section</button>
    {{ list_errors(form.sections) }}
  </div>
  <template id="blank-section">{{ section(form.create_blank_section()) }}</template>
  <template id="blank-dish">{{ dish(form.create_blank_item()) }}</template>
{% endmacro %}
