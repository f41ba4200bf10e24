{% extends "base.html" %}
{% block title %}{{ organizer.name }}{% endblock %}
{% block description %}{{ organizer.bio or "See this organizer’s events and reviews." }}{% endblock %}
{% block image %}{{ organizer.photo_url or super() }}{% endblock %}
{% block hero %}
<div class="hero">
  {% include "avatar.html" %}
  <h1 dir="auto">{{ organizer.name }}</h1>
  {% if organizer.bio %}<p class="user-text" dir="auto">{{ organizer.bio }}</p>{% endif %}
</div>
{% endblock %}
{% block content %}
<section class="card">
  <div class="statistics">
    {% for value, label in [
      (organizer.rating or "–", "Rating"),
      ("{:,}".format(organizer.review_count), "Reviews"),
      ("{:,}".format(organizer.follower_count), "Followers"),
    ] %}
    <p><strong>{{ value }}</strong><span class="secondary">{{ label }}</span></p>
    {% endfor %}
  </div>
  <div class="actions"><a class="button primary" href="hereabouts://o/{{ organizer.id }}">Open in Hereabouts</a></div>
</section>
<section class="card">
  <h2>Upcoming events</h2>
  {% for event in events %}
  <a class="row" href="/e/{{ event.id }}">
    <img class="thumbnail" src="{{ event.thumbnail_url }}" alt="">
    <div>
      <span class="secondary">{{ "Live now" if event.phase == "live" else event.date_range }}</span>
      <strong>{{ event.details.title }}</strong>
      <span class="secondary">{{ event.details.venue_name }}</span>
    </div>
  </a>
  {% else %}
  <p class="secondary">Nothing is planned yet. Follow this organizer in the app to hear about new events.</p>
  {% endfor %}
</section>
{% include "store_links.html" %}
{% endblock %}
