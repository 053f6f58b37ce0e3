{% extends "centered_layout.html" %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Check your email{% endblock %}

{% block content %}
  <p class="secondary">If <strong>{{ email }}</strong> is a staff address, a code is on its way. If nothing arrives in a minute, send a new one.</p>
  {% call forms.post_form("/staff/sign-in/code") %}
    {{ forms.field(form.code, autofocus=true, class="code-input") }}
    <button class="button primary">Sign in</button>
  {% endcall %}
  <div class="cluster spread">
    {{ forms.action_button("/staff/sign-in", "Send a new code", values={"email": email}, class="plain") }}
    <a class="button plain" href="/staff/sign-in">Change address</a>
  </div>
{% endblock %}
