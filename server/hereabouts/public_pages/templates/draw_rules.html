{% extends "document.html" %}
{% block title %}Official draw rules{% endblock %}
{% block text %}
<p class="notice accent"><strong>No purchase is necessary.</strong> Coins are earned in the app and can’t be bought. Void where prohibited by law.</p>
<h2>Sponsor</h2>
<p>{{ operator_name }} sponsors every draw, and the event’s organizer provides the prize. Apple and Google are not sponsors and are not involved in any way.</p>
<h2>Who can enter</h2>
<p>You need a Hereabouts account and must be 18 or older. The event’s organizer and Hereabouts moderators can’t enter.</p>
<h2>Entering and the deadline</h2>
<p>Each draw shows its prize, the coins that an entry costs, the most entries that one person can hold and its closing time. These can’t change after the first entry. Entries must reach us before the closing time and can’t be taken back.</p>
<h2>Odds</h2>
<p>Every entry has the same chance. Your odds are your entries divided by all valid entries at the close.</p>
<h2>How the winner is picked</h2>
<p>Entries are numbered from 1. When a draw is created, our server picks a secret random value and publishes its fingerprint. At the close, the winning number is calculated from that value, which is then published. “Check this draw” in the app repeats the calculation on your phone. It shows that the value didn’t change after you entered and that the winning number follows from it. It can’t show that nobody with access to our server read the value early.</p>
<h2>Collecting the prize</h2>
<p>The winner gets a private code and the organizer’s instructions in the app, and by email if we have an address. The organizer sees the winner’s name. Other entrants see only the winning number. The winner is responsible for any tax on the prize.</p>
<h2>Refunds and void entries</h2>
<p>All coins are refunded if a moderator cancels the draw before the result, or if its event is cancelled or isn’t published at the closing time. Open entries are void if their account is suspended or deleted before the close.</p>
{% endblock %}
