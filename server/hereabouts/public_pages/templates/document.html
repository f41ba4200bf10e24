{% extends "base.html" %}
{% block content %}
<article class="card document">
  <h1>{{ self.title() }}</h1>
  {% block text %}{% endblock %}
  <h2>Contact</h2>
  <p>{{ operator_name }} runs Hereabouts. Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
</article>
{% endblock %}
