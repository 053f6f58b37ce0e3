{% import "macros/ui.html" as ui %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Marvento staff</title>
    <link rel="icon" href="/static/staff/logo.svg">
    <link rel="stylesheet" href="/static/fonts/fonts.css">
    <link rel="stylesheet" href="/static/staff/theme.css">
    <link rel="stylesheet" href="/static/staff/layout.css">
    <link rel="stylesheet" href="/static/staff/components.css">
    <link rel="stylesheet" href="/static/staff/forms.css">
    <script type="module" src="/static/staff/console.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
