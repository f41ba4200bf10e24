{% extends "base.html" %}
{% block title %}We couldn’t find that {{ subject }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
<section class="card centered">
  <img src="/static/compass.webp" alt="" width="96" height="96">
  <h1>{{ self.title() }}</h1>
  <p class="secondary">The link may be incomplete, or the {{ subject }} is no longer on Hereabouts.</p>
  <div class="actions"><a class="button primary" href="hereabouts://">See what’s on nearby</a></div>
</section>
{% include "store_links.html" %}
{% endblock %}
