{# Import `with context`: the macros read `map_bounds` and `max_upload_bytes`. #}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}

{# list-editor.js applies these buttons to the closest [data-item]. #}
{% macro item_buttons(noun, can_move=true) %}
  <span class="item-buttons">
    {% if can_move %}
      <button class="button plain icon-button" type="button" data-action="move-back" aria-label="Move {{ noun }} earlier">{{ ui.icon("chevron-up") }}</button>
      <button class="button plain icon-button" type="button" data-action="move-forward" aria-label="Move {{ noun }} later">{{ ui.icon("chevron-down") }}</button>
    {% endif %}
    <button class="button plain icon-button" type="button" data-action="remove" aria-label="Remove {{ noun }}">{{ ui.icon("trash") }}</button>
  </span>
{% endmacro %}

{% macro photos(field) %}
  <div class="field wide" data-photo-picker data-max-bytes="{{ max_upload_bytes }}">
    <div class="photo-grid">
      {% for photo_id in field.data %}
        <figure class="photo" data-item>
          <img src="{{ photo_id | photo_path }}?size=small" alt="Photo {{ loop.index }}">
          <input type="hidden" name="{{ field.name }}" value="{{ photo_id }}">
          {{ item_buttons("photo", can_move=not field.is_single) }}
        </figure>
      {% endfor %}
      <label class="photo-input">
        {{ ui.icon("photo") }}{{ "Choose a photo" if field.is_single else "Add photos" }}
        <input type="file" name="{{ field.upload_name }}" accept="image/jpeg,image/png,image/webp" aria-describedby="{{ field.id }}-messages" {% if not field.is_single %}multiple{% endif %} {% if field.errors %}aria-invalid="true"{% endif %}>
      </label>
    </div>
    <div id="{{ field.id }}-messages" class="photo-errors" aria-live="polite">
      {%- for error in field.errors %}<p class="field-error">{{ error }}</p>{% endfor -%}
    </div>
    <p class="hint">JPEG, PNG or WebP, up to {{ max_upload_bytes // 1024 ** 2 }} MB.{% if not field.is_single %} The first photo is the cover.{% endif %}</p>
    <template>
      <figure class="photo is-pending">
        <canvas width="320" height="240"></canvas>
        <figcaption><span class="hint">Added when you save</span><button class="button plain icon-button" type="button" aria-label="Remove new photo">{{ ui.icon("trash") }}</button></figcaption>
      </figure>
    </template>
  </div>
{% endmacro %}

{% macro position(field) %}
  <fieldset class="field" {% if map_bounds %}data-map-picker data-bounds="{{ map_bounds.model_dump_json() }}"{% endif %}>
    <legend>{{ field.label.text }}</legend>
    {% if map_bounds %}
      <div class="map-frame">
        <div class="map-viewport">
          <div class="map-canvas">
            <img src="/staff/catalogue/map.svg" alt="Map of the resort" draggable="false">
            <span class="map-marker" hidden></span>
          </div>
        </div>
        <div class="map-zoom">
          <button class="button icon-button" type="button" data-zoom="1.6" aria-label="Zoom in">+</button>
          <button class="button icon-button" type="button" data-zoom="0.625" aria-label="Zoom out">−</button>
        </div>
      </div>
      <p class="hint">Drag to move the map. Click it to place the pin, or type the coordinates.</p>
    {% endif %}
    <div class="field-pair">{{ forms.field(field["lat"]) }}{{ forms.field(field["lng"]) }}</div>
  </fieldset>
{% endmacro %}

{% macro record_field(field) %}
  {% if field.type == "PhotosField" %}
    {{ photos(field) }}
  {% elif field.type == "PositionField" %}
    {{ position(field) }}
  {% elif field.type == "ReferenceField" or field.name in ("show_times", "closed_dates") %}
    {{ forms.field(field, class="long-input") }}
  {% else %}
    {{ forms.field(field) }}
  {% endif %}
{% endmacro %}
