<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#222F52">
  <title>{% block title %}{% endblock %} · Hereabouts</title>
  <meta name="description" content="{% block description %}Find something to do nearby, now or soon.{% endblock %}">
  <meta property="og:site_name" content="Hereabouts">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{{ self.description() }}">
  <meta property="og:image" content="{% block image %}{{ base_url }}/static/app-icon.jpg{% endblock %}">
  <meta property="og:url" content="{{ page_url }}">
  <meta name="twitter:card" content="summary_large_image">
  <link rel="canonical" href="{{ page_url }}">
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/pages.css">
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <a class="brand" href="/"><img src="/static/logo.svg" alt="" width="32" height="32">Hereabouts</a>
    {% block hero %}{% endblock %}
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    <a href="/support">Support</a>
    <a href="/terms">Terms</a>
    <a href="/privacy">Privacy</a>
    <a href="/draw-rules">Draw rules</a>
    <a href="/account-deletion">Delete your account</a>
  </footer>
</body>
</html>
