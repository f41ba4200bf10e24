{% extends "document.html" %}
{% block title %}Delete your account{% endblock %}
{% block text %}
<ol>
  <li>Open Hereabouts and sign in.</li>
  <li>Go to <strong>Profile</strong>, then <strong>Privacy and your data</strong>.</li>
  <li>Choose <strong>Delete my account</strong> and confirm.</li>
</ol>
<p>If you no longer have the app, write to <a href="mailto:{{ operator_email }}?subject=Delete%20my%20Hereabouts%20account">{{ operator_email }}</a> from the address that you signed in with.</p>
<h2>What happens right away</h2>
<ul>
  <li>You are signed out everywhere, and your profile and events are hidden.</li>
  <li>Your reviews show as “Former member”.</li>
  <li>Your spots at events are released, your open draw entries become void and your coins are lost.</li>
  <li>Events that you organize and that haven’t ended are cancelled, and their draws are refunded.</li>
</ul>
<h2>Within 30 days</h2>
<p>We erase your name, email address, profile, location, photos and the text of your reviews.</p>
<h2>What we keep</h2>
<p>Your star ratings, coin records and draw entries stay without your name, so that ratings and draw results still add up. If your account was suspended, we keep a one-way fingerprint of your sign-in to enforce the suspension.</p>
<p>Deletion can’t be undone. Signing in again starts a new account.</p>
{% endblock %}
