{% extends "document.html" %}
{% block title %}Terms of use{% endblock %}
{% block text %}
<p>These terms are an agreement between you and {{ operator_name }} (“we”). By using Hereabouts you accept them.</p>
<h2>Your account</h2>
<p>You sign in with Google, Apple or Facebook. Keep one account, and use it yourself. You can <a href="/account-deletion">delete it</a> at any time.</p>
<h2>Events</h2>
<p>Organizers, not we, hold the events listed here and are responsible for their details, safety, permits and any admission price. A moderator reviews each event before it is published, which is no guarantee that it takes place as described. Joining tells the organizer that you plan to come. It is not a ticket.</p>
<h2>What you post</h2>
<p>Your text and photos stay yours. You allow us to store them and show them in the app and on its public pages. Post only what you have the right to post, and review only events that you went to.</p>
<h2>What isn’t allowed</h2>
<p>We don’t tolerate objectionable content or abusive behavior. Do not:</p>
<ul>
  <li>harass, threaten or impersonate anyone;</li>
  <li>post anything illegal, hateful, sexually explicit or misleading;</li>
  <li>send spam, or use a participant list for anything but its event;</li>
  <li>use extra accounts or automation to earn coins, enter draws or change ratings.</li>
</ul>
<p>You can report an event, review, profile or draw, and block another user, in the app. Moderators may hide content, cancel an event or draw, or suspend an account. We tell you when a decision concerns you, and you can dispute it by writing to us.</p>
<h2>Coins and draws</h2>
<p>Coins are earned in the app. They have no cash value and can’t be bought, sold or transferred. They are lost when you delete your account. Prize draws follow the <a href="/draw-rules">official rules</a>.</p>
<h2>Our responsibility</h2>
<p>We provide Hereabouts as it is, and it may sometimes be unavailable. As far as the law allows, we are not liable for what happens at an event or for what other users post. Your rights as a consumer are not affected.</p>
<h2>Changes</h2>
<p>This page always shows the terms in force. If you don’t agree with a change, stop using Hereabouts and delete your account.</p>
{% endblock %}
