{% extends "catalogue/base.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ schedule.title }}{% endblock %}

{% block content %}
  {{ ui.empty_state(schedule.icon, "Nothing to set yet", "Add the parks, hotels and rooms to the catalogue first.") }}
{% endblock %}
