{% if app_store_url or play_store_url %}
<section class="card">
  <h2>Don’t have the app yet?</h2>
  <div class="actions">
    {% if app_store_url %}<a class="button" href="{{ app_store_url }}">Get it for iPhone</a>{% endif %}
    {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Get it for Android</a>{% endif %}
  </div>
</section>
{% endif %}
