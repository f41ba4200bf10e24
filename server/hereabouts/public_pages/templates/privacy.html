{% extends "document.html" %}
{% block title %}Privacy policy{% endblock %}
{% block text %}
<p>{{ operator_name }} (“we”) is responsible for your data in Hereabouts. We use it only to run the app. We don’t sell it, show ads or track you across other apps.</p>
<h2>What we store</h2>
<ul>
  <li><strong>Sign-in:</strong> the identifier, name and verified email address that Google, Apple or Facebook gives us. We email you only about your events, prizes and account.</li>
  <li><strong>Profile:</strong> the name, photo, bio, city, interests and links that you add. We remove the location and camera details from every photo.</li>
  <li><strong>Location:</strong> if you allow it, the app sends your position to find nearby events. We keep only the latest one, rounded to about a kilometer, and your time zone. You can choose a city instead.</li>
  <li><strong>Activity:</strong> the events you view, save, skip, join or publish, and your follows, reviews, reports, blocks, coins and draw entries.</li>
  <li><strong>Device:</strong> a random installation identifier for notifications. Your network address is used briefly to limit abuse.</li>
</ul>
<h2>Who sees it</h2>
<ul>
  <li>Anyone can see published events, organizer profiles, and reviews with their author’s name and photo.</li>
  <li>The organizer of an event that you join sees your name and photo, when you joined or left, and whether you checked in, and can export the list. If you win their draw, they see your name.</li>
  <li>Moderators see submitted events and reports.</li>
  <li>No other user sees your email address or location.</li>
  <li>Our hosting and email providers process data for us. Your sign-in provider knows that you signed in, and Apple or Google supplies the map that you look at.</li>
</ul>
<h2>Your choices</h2>
<p>In the app’s Profile tab you can change your details, turn notifications off, download your data and <a href="/account-deletion">delete your account</a>. We keep your data until you do. You can also write to us about any of this, or complain to your data protection authority.</p>
{% endblock %}
