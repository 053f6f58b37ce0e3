{% extends "layout.html" %}

{% macro card_field(name, autocomplete, placeholder, max_length) %}
<div class="field">
  <label for="{{ name }}">{{ translate(name) }}</label>
  <input id="{{ name }}" name="{{ name }}" autocomplete="{{ autocomplete }}" inputmode="numeric" placeholder="{{ placeholder }}" maxlength="{{ max_length }}" aria-describedby="{{ name }}_error" required>
  <p id="{{ name }}_error" class="field-error" role="alert" hidden>{{ translate(name ~ "_error") }}</p>
</div>
{% endmacro %}

{% block title %}{{ translate("secure_payment") }}{% endblock %}
{% block head %}<script type="module" src="/static/payments/card-form.js"></script>{% endblock %}

{% block main %}
<main>
  <section class="summary">
    <h1>{{ summary.title }}</h1>
    <dl>
      {% for label, value in summary.details %}
      <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
      {% endfor %}
      <div class="total"><dt>{{ translate("total") }}</dt><dd>{{ total }}</dd></div>
    </dl>
  </section>

  <form method="post" action="{{ form.action_url }}">
    {% if is_card_rejected %}
    <p class="banner" role="alert">{{ translate("card_rejected") }}</p>
    {% endif %}
    {% for name, value in form.hidden_fields.items() %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    {{ card_field("card_number", "cc-number", "1234 1234 1234 1234", 32) }}
    <div class="field-row">
      {{ card_field("card_expiry", "cc-exp", translate("card_expiry_placeholder"), 9) }}
      {{ card_field("card_cvc", "cc-csc", "123", 4) }}
    </div>
    <button class="button" type="submit" data-busy-label="{{ translate('processing') }}">{{ translate("pay", total=total) }}</button>
  </form>

  <p class="note">{{ translate("deadline", time=deadline) }} {{ translate("card_privacy") }}</p>
  <a class="text-link" href="{{ app_link }}">{{ translate("back_without_paying") }}</a>
</main>
{% endblock %}
