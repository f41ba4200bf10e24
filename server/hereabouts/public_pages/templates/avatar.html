{% if organizer.photo_url %}
<img class="avatar" src="{{ organizer.photo_url }}" alt="">
{% else %}
<div class="avatar" aria-hidden="true">{{ organizer.name | initials }}</div>
{% endif %}
