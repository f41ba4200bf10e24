{% extends "base.html" %}
{% set is_over = event.phase in ("ended", "cancelled") %}
{% block title %}{{ "Cancelled: " if event.phase == "cancelled" }}{{ event.details.title }}{% endblock %}
{% block description %}{{ event.date_range }} · {{ event.time_range }} · {{ event.details.venue_name }}{% endblock %}
{% block image %}{{ event.cover_url }}{% endblock %}
{% block head %}
{% if not is_listed %}<meta name="robots" content="noindex">{% endif %}
<script type="application/ld+json">{{ structured_data | tojson }}</script>
{% endblock %}
{% block content %}
<article class="card">
  <img class="cover{{ ' inactive' if is_over }}" src="{{ event.cover_url }}" alt="">
  {% if event.phase == "cancelled" %}
  <p class="notice danger"><strong>This event was cancelled.</strong></p>
  {% elif event.phase == "ended" %}
  <p class="notice"><strong>This event has ended.</strong></p>
  {% elif event.has_changes_in_review %}
  <p class="notice accent"><strong>Changes in review.</strong> The title, time or venue may change. These are the last approved details.</p>
  {% endif %}
  {% if not is_over and (event.phase == "live" or is_full or join_count or event.price_text) %}
  <div class="badges">
    {% if event.phase == "live" %}<span class="badge live">Live now</span>{% endif %}
    {% if is_full %}<span class="badge danger">Full</span>{% endif %}
    {% if join_count %}<span class="badge">{{ "{:,}".format(join_count) }} going</span>{% endif %}
    {% if event.price_text %}<span class="badge">{{ event.price_text }}</span>{% endif %}
  </div>
  {% endif %}
  <h1 dir="auto">{{ event.details.title }}</h1>
  <div class="row">
    <div class="tile" aria-hidden="true"><small>{{ event.local_start.strftime("%b") }}</small>{{ event.local_start.day }}</div>
    <div><strong>{{ event.date_range }}</strong><span class="secondary">{{ event.time_range }}</span></div>
  </div>
  <div class="row">
    <div class="tile" aria-hidden="true">
      <svg width="22" height="22" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.8"><path d="M12 22s7-7.5 7-13a7 7 0 0 0-14 0c0 5.5 7 13 7 13Z" stroke-linejoin="round"/><circle cx="12" cy="9" r="2.5"/></svg>
    </div>
    <div><strong>{{ event.details.venue_name }}</strong><span class="secondary">{{ event.details.address or "" }}</span></div>
  </div>
  <a class="row divided" href="/o/{{ organizer.id }}">
    {% include "avatar.html" %}
    <div>
      <strong>{{ organizer.name }}</strong>
      <span class="secondary">{% if organizer.rating %}Rated {{ organizer.rating }} · {{ organizer.review_count | quantity("review") }}{% else %}No reviews yet{% endif %}</span>
    </div>
  </a>
  <div class="actions">
    <a class="button primary" href="hereabouts://e/{{ event.id }}">Open in Hereabouts</a>
    {% if is_over %}
    <a class="button" href="/o/{{ organizer.id }}">More from this organizer</a>
    {% else %}
    <a class="button" href="/events/{{ event.id }}/calendar.ics">Add to calendar</a>
    {% endif %}
  </div>
</article>
{% if event.description %}
<section class="card">
  <h2>About</h2>
  <p class="secondary user-text" dir="auto">{{ event.description }}</p>
</section>
{% endif %}
{% include "store_links.html" %}
{% endblock %}
