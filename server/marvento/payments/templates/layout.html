<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Marvento</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/static/payments/page.css">
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <span class="wordmark">marvento</span>
    <span class="secure">
      <svg viewBox="0 0 24 24" aria-hidden="true"><rect x="4" y="10" width="16" height="11" rx="3"/><path d="M8 10V7a4 4 0 0 1 8 0v3"/></svg>
      {{ translate("secure_payment") }}
    </span>
  </header>
  {% block main %}{% endblock %}
</body>
</html>
