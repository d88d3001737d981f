<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:0;background:#F5F3EF;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F5F3EF;">
<tr><td align="center" style="padding:32px 16px;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:24px;color:#1B2422;">
    <tr><td style="padding:20px 24px;background:#14564F;border-bottom:4px solid #E08A34;border-radius:16px 16px 0 0;font-family:Georgia,serif;font-size:26px;line-height:32px;color:#FFFFFF;">Spalla</td></tr>
    <tr><td style="padding:28px 24px;background:#FFFFFF;border-radius:0 0 16px 16px;">
      <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;">{{ content.heading }}</h1>
      <p style="margin:0 0 24px;color:#4B5754;">{{ content.introduction }}</p>
      {% if content.code %}
      <div style="margin:0 0 24px;padding:20px 8px;background:#E0EFEC;border-radius:12px;text-align:center;color:#14564F;">
        <div style="font-size:14px;">Your unlock code</div>
        <div style="font-family:Menlo,Consolas,monospace;font-size:22px;line-height:36px;font-weight:700;letter-spacing:1px;white-space:nowrap;">{{ content.code }}</div>
      </div>
      {% endif %}
      {% if content.quotation %}
      <div style="margin:0 0 24px;padding:16px;background:#FBEEDD;border-radius:12px;">
        <div style="font-size:14px;font-weight:600;color:#9A4E0B;">From the maker</div>
        <div style="white-space:pre-line;">{{ content.quotation }}</div>
      </div>
      {% endif %}
      <table role="presentation" cellpadding="0" cellspacing="0">
        {% for step in content.steps %}
        <tr>
          <td valign="top" style="padding:0 12px 12px 0;"><div style="width:24px;background:#14564F;border-radius:12px;font-size:13px;line-height:24px;font-weight:700;text-align:center;color:#FFFFFF;">{{ loop.index }}</div></td>
          <td valign="top" style="padding:0 0 12px;font-size:16px;line-height:24px;">{{ step }}</td>
        </tr>
        {% endfor %}
      </table>
      {% if content.note %}
      <p style="margin:12px 0 0;padding:16px 0 0;border-top:1px solid #DCD8D0;font-size:14px;line-height:20px;color:#4B5754;">{{ content.note }}</p>
      {% endif %}
    </td></tr>
    <tr><td style="padding:20px 24px;font-size:14px;line-height:20px;text-align:center;color:#4B5754;">
      {{ order_summary }}<br>
      Questions? Write to <a href="mailto:{{ support_email }}" style="color:#14564F;">{{ support_email }}</a>
    </td></tr>
  </table>
</td></tr>
</table>
</body>
</html>
