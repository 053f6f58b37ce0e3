{% extends "document.html" %}
{% import "macros/ui.html" as ui %}

{% block body %}
  <main class="centered-page">
    {{ ui.brand() }}
    <div class="card stack">
      <h1>{{ self.title() }}</h1>
      {# session.js shows this element in a dialog. #}
      <div id="sign-in-step" class="stack">
        {% if flash %}{{ ui.alert(flash.message, flash.tone) }}{% endif %}
        {% block content %}{% endblock %}
      </div>
    </div>
  </main>
{% endblock %}
