{# Each macro takes an `AffectedBookings`, or a list of its tables. #}
{% import "macros/ui.html" as ui %}
{% import "macros/status.html" as statuses %}

{% set MAX_ROW_COUNT = 100 %}

{% macro booking_totals(bookings) %}
  {{ ui.details([
    ("Ticket orders", bookings.orders | length | number if bookings.orders else none),
    ("Stays", bookings.stays | length | number if bookings.stays else none),
    ("Tables", bookings.tables | length | number if bookings.tables else none),
    ("To refund", bookings.refund_cents | money if bookings.purchases else none),
  ]) }}
  <p class="secondary">
    Each visitor gets an email. Bookings made before you confirm are included.
    {% if bookings.orders %}An order for several parks is refunded in full.{% endif %}
    {% if bookings.stays %}A stay that has begun is refunded in full.{% endif %}
  </p>
{% endmacro %}

{% macro booking_rows(rows, headings) %}
  {% set row_content = caller %}
  {% call ui.table(headings, numeric=headings[-1:], class="even-columns") %}
    {% for row in rows[:MAX_ROW_COUNT] %}<tr>{{ row_content(row) }}</tr>{% endfor %}
  {% endcall %}
  {% if rows | length > MAX_ROW_COUNT %}<p class="secondary">And {{ (rows | length - MAX_ROW_COUNT) | number }} more.</p>{% endif %}
{% endmacro %}

{% macro purchase_cells(purchase, date_label, day) %}
  <td><a href="/staff/bookings/{{ purchase.id }}">{{ purchase.reference }}</a></td>
  <td data-label="{{ date_label }}">{{ day | date }}</td>
  <td data-label="Status">{{ statuses.booking_pill(purchase.status) }}</td>
  <td data-label="Total" class="numeric">{{ purchase.total_cents | money }}</td>
{% endmacro %}

{% macro table_rows(tables) %}
  {% call(table) booking_rows(tables, ["Reference", "Time", "Restaurant", "Guests"]) %}
    <td><a href="/staff/tables/{{ table.id }}">{{ table.reference }}</a></td>
    <td data-label="Time">{{ table.slot_start | datetime }}</td>
    <td data-label="Restaurant">{{ table.restaurant.name | english }}</td>
    <td data-label="Guests" class="numeric">{{ table.party_size }}</td>
  {% endcall %}
{% endmacro %}

{% macro booking_lists(bookings) %}
  {% if bookings.orders %}
    <section class="stack">
      <h2>Ticket orders</h2>
      {% call(order) booking_rows(bookings.orders, ["Reference", "Date", "Status", "Total"]) %}
        {{ purchase_cells(order.purchase, "Date", order.visit_date) }}
      {% endcall %}
    </section>
  {% endif %}
  {% if bookings.stays %}
    <section class="stack">
      <h2>Stays</h2>
      {% call(stay) booking_rows(bookings.stays, ["Reference", "Check-in", "Status", "Total"]) %}
        {{ purchase_cells(stay.purchase, "Check-in", stay.check_in) }}
      {% endcall %}
    </section>
  {% endif %}
  {% if bookings.tables %}
    <section class="stack">
      <h2>Tables</h2>
      {{ table_rows(bookings.tables) }}
    </section>
  {% endif %}
{% endmacro %}

{% macro unserved_tables_warning(tables, form_id) %}
  {% if tables %}
    <section class="stack">
      {{ ui.alert("Not saved yet: this leaves " ~ tables | length | count_of("booked table") ~ " without a sitting. Choose what happens to the bookings, then save again.", "danger") }}
      {{ table_rows(tables) }}
      <fieldset>
        <legend>When you save</legend>
        <label class="choice"><input type="radio" name="booking_action" value="cancel" form="{{ form_id }}">Cancel the bookings and email the guests</label>
        <label class="choice"><input type="radio" name="booking_action" value="keep" form="{{ form_id }}">Keep the bookings: we’ll still serve them</label>
      </fieldset>
    </section>
  {% endif %}
{% endmacro %}
