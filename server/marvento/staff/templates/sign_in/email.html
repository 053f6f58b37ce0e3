{% extends "centered_layout.html" %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Sign in{% endblock %}

{% block content %}
  <p class="secondary">We’ll email you a six-digit code.</p>
  {% call forms.post_form("/staff/sign-in") %}
    {{ forms.field(form.email, autofocus=true) }}
    <button class="button primary">Send code</button>
  {% endcall %}
{% endblock %}
