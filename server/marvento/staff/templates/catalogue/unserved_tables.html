{% import "macros/ui.html" as ui %}

{% macro unserved_tables_warning(table_count, form_id) %}
  {% if table_count %}
    <section class="stack">
      {{ ui.alert("Not saved yet: this leaves " ~ table_count | count_of("booked table") ~ " without a sitting. Cancel under Tables first, which emails the guests, or tick the box and save again.", "danger") }}
      <label class="choice"><input type="checkbox" name="keep_bookings" form="{{ form_id }}">Keep the bookings, without telling the guests</label>
    </section>
  {% endif %}
{% endmacro %}
