<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 16px; background: #f4f6fa; color: #17203a; font: 16px/24px system-ui, sans-serif">
    <div style="max-width: 520px; margin: auto; overflow: hidden; border-radius: 20px; background: #ffffff">
      <div style="padding: 20px 24px; background: #222f52; color: #ffc83d; font-size: 20px; font-weight: 800">Hereabouts</div>
      <div style="padding: 8px 24px 16px">
        <h1 style="font-size: 22px; line-height: 28px">{{ subject }}</h1>
        {% for paragraph in paragraphs %}
        <p style="white-space: pre-line">{{ paragraph }}</p>
        {% endfor %}
      </div>
    </div>
  </body>
</html>
