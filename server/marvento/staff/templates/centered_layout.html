{% extends "document.html" %}
{% import "macros/ui.html" as ui %}

{% block body %}
  <main class="centered-page">
    {{ ui.brand() }}
    <div class="card stack">
      <h1>{{ self.title() }}</h1>
      {% if flash %}{{ ui.alert(flash.message, flash.tone) }}{% endif %}
      {% block content %}{% endblock %}
    </div>
  </main>
{% endblock %}
