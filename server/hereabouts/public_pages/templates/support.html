{% extends "document.html" %}
{% block title %}Support{% endblock %}
{% block text %}
<p>Tell us what you were trying to do, what happened instead and which phone you use.</p>
<p>To report an event, review, profile or draw, choose <strong>Report</strong> on it in the app. That goes straight to our moderators.</p>
<div class="actions"><a class="button primary" href="mailto:{{ operator_email }}">Email support</a></div>
{% endblock %}
