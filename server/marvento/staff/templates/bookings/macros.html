{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}

{% macro visitor_card(user, guest_name) %}
  <section class="card">
    <h2>Visitor</h2>
    {% if user %}
      {{ ui.details([("Name", guest_name or user.display_name or none), ("Email", user.email), ("Phone", user.phone)]) }}
      <a class="button plain" href="/staff/bookings?{{ {'query': user.email} | urlencode }}">All their bookings</a>
    {% else %}
      <p class="secondary">This visitor deleted their account.</p>
    {% endif %}
  </section>
{% endmacro %}

{% macro day_filter(form) %}
  <form class="form-row">
    {{ forms.field(form.day) }}
    {{ forms.field(form.venue_id, data_submit_on_change=true) }}
    <button class="button">Show</button>
  </form>
{% endmacro %}
