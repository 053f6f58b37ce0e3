{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% block head %}
  <link rel="stylesheet" href="/static/staff/catalogue/catalogue.css">
{% endblock %}

{% block back %}{{ ui.back_link("/staff/catalogue", "Catalogue") }}{% endblock %}
