{% extends "layout.html" if staff_user else "centered_layout.html" %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
  <p class="secondary">{{ advice }}</p>
  <p><a class="button primary" href="/staff/">Open the start page</a></p>
{% endblock %}
