{% extends "base.html" %}
{% block title %}Find something to do nearby{% endblock %}
{% block hero %}
<div class="hero">
  <h1>Find something to do nearby</h1>
  <p>Concerts, markets, classes and games around you, now or soon.</p>
</div>
{% endblock %}
{% block content %}
<section class="card">
  {% for image, heading, text in [
    ("compass", "Swipe through what’s on", "Save what you like and join in one tap."),
    ("world-map", "See what’s live on the map", "Events that are happening now stand out."),
    ("wrapped-gift", "Earn coins, win prizes", "Daily challenges pay for entries in prize draws."),
    ("megaphone", "Host your own", "Publish an event and see who’s coming."),
  ] %}
  <div class="row">
    <img src="/static/{{ image }}.webp" alt="" width="56" height="56">
    <div><strong>{{ heading }}</strong><span class="secondary">{{ text }}</span></div>
  </div>
  {% endfor %}
  <div class="actions"><a class="button primary" href="hereabouts://">Open Hereabouts</a></div>
</section>
{% include "store_links.html" %}
{% endblock %}
