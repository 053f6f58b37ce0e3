{% extends "layout.html" %}

{% block title %}{{ translate(result ~ "_title") }}{% endblock %}
{% block head %}<script type="module" src="/static/payments/result.js"></script>{% endblock %}

{% block main %}
<main class="result">
  <div class="result-text">
    <svg class="badge {{ result }}" viewBox="0 0 96 96" aria-hidden="true">
      <g class="badge-shape">
        <circle cx="48" cy="48" r="38"/>
        {% for angle in range(0, 360, 30) %}<circle cx="48" cy="13" r="11" transform="rotate({{ angle }} 48 48)"/>{% endfor %}
      </g>
      {% if result == "paid" %}<path d="m33 49 10 10 20-22"/>
      {% elif result == "declined" %}<path d="m37 37 22 22m0-22L37 59"/>
      {% elif result == "refunded" %}<path d="m41 32-9 9 9 9m-9-9h21a11 11 0 0 1 0 22h-9"/>
      {% elif result == "checking" %}<path d="M48 39v10l7 5M48 29a19 19 0 1 0 .01 0"/>
      {% else %}<path d="M48 33v18m0 11v.5"/>{% endif %}
    </svg>
    <h1>{{ translate(result ~ "_title") }}</h1>
    <p>{{ translate(result ~ "_body") }}</p>
    {% if reference %}
    <dl class="summary">
      <div><dt>{{ translate("reference") }}</dt><dd>{{ reference }}</dd></div>
      <div><dt>{{ translate("total") }}</dt><dd>{{ total }}</dd></div>
    </dl>
    {% endif %}
  </div>
  <a id="app-link" class="button" href="{{ app_link }}">{{ translate("back_to_app") }}</a>
</main>
{% endblock %}
