{% extends "document.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}

{% macro navigation_link(item) %}
  <a class="navigation-link" href="{{ item.path }}" {% if request.url.path.startswith(item.path) %}aria-current="page"{% endif %}>
    {{ ui.icon(item.icon) }}<span>{{ item.label }}</span>
  </a>
{% endmacro %}

{% macro account() %}
  <div class="account">
    <p><strong>{{ staff_user.email }}</strong><span class="secondary">{{ staff_user.role | label }}</span></p>
    {% call forms.post_form("/staff/sign-out", class="inline-form", checks_session=false) %}
      <button class="button">{{ ui.icon("logout") }}Sign out</button>
    {% endcall %}
  </div>
{% endmacro %}

{% block body %}
  <a class="skip-link button" href="#content">Skip to content</a>
  <aside class="sidebar">
    {{ ui.brand() }}
    <nav aria-label="Console">
      {% for item in navigation_items %}{{ navigation_link(item) }}{% endfor %}
    </nav>
    {{ account() }}
  </aside>

  <main id="content" class="page">
    <header class="page-header">
      <div>
        {% block back %}{% endblock %}
        <h1>{{ self.title() }}</h1>
        <p class="secondary">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="cluster">{% block actions %}{% endblock %}</div>
    </header>
    {% if flash %}{{ ui.alert(flash.message, flash.tone, class="flash") }}{% endif %}
    {% block content %}{% endblock %}
  </main>

  <nav class="tab-bar" aria-label="Console">
    {% for item in navigation_items[:primary_item_count] %}{{ navigation_link(item) }}{% endfor %}
    <button class="navigation-link" type="button" popovertarget="more-menu">{{ ui.icon("menu") }}<span>More</span></button>
    <div id="more-menu" class="more-menu" popover>
      <button type="button" popovertarget="more-menu" aria-label="Close the menu"></button>
      <div class="sheet">
        {% for item in navigation_items[primary_item_count:] %}{{ navigation_link(item) }}{% endfor %}
        {{ account() }}
      </div>
    </div>
  </nav>

  <dialog id="confirmation" class="sheet" aria-labelledby="confirmation-question">
    <form method="dialog" class="stack">
      <p id="confirmation-question" class="question"></p>
      <div class="cluster">
        <button class="button danger" value="confirm"></button>
        <button class="button" value="" autofocus>Go back</button>
      </div>
    </form>
  </dialog>

  <dialog id="session" class="sheet" aria-labelledby="session-heading" data-role="{{ staff_user.role }}">
    <div class="stack">
      <h2 id="session-heading">Sign in again{{ " as an administrator" if staff_user.is_administrator }}</h2>
      {{ ui.alert("Your session has ended. What you entered is still here, and is sent once you sign in.") }}
      {{ ui.alert("The server isn’t answering. Check the connection and try again.", "danger", class="unreachable-alert") }}
      <div id="sign-in-step"></div>
      <form method="dialog" class="stack"><button class="button">Go back</button></form>
    </div>
  </dialog>

  <dialog id="unreachable" class="sheet" aria-labelledby="unreachable-heading">
    <form method="dialog" class="stack">
      <h2 id="unreachable-heading">The server isn’t answering</h2>
      <p class="secondary">Nothing was sent, and what you entered is still here. Check the connection and try again.</p>
      <button class="button primary">Go back</button>
    </form>
  </dialog>
{% endblock %}
