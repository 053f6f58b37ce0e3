<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>{{ content.subject }}</title>
</head>
{# Mail clients support only table layout and inline styles. #}
<body style="margin:0;background:#F3F4F6;color:#111827;font-family:'IBM Plex Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:1.5">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
<tr><td align="center" style="padding:24px 12px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;text-align:left">
    <tr><td style="padding:20px 28px;background:#0A5BF0;border-radius:20px 20px 0 0;color:#FFFFFF;font-size:26px;font-weight:700;letter-spacing:-1px">marvento</td></tr>
    <tr><td style="padding:28px;background:#FFFFFF;border-radius:0 0 20px 20px">
      <h1 style="margin:0 0 12px;font-size:24px;line-height:1.25">{{ content.heading }}</h1>
      {% for paragraph in content.paragraphs %}
      <p style="margin:0 0 16px">{{ paragraph }}</p>
      {% endfor %}
      {% if content.highlight %}
      <p style="margin:0 0 20px;padding:18px 8px;background:#EEF4FF;border-radius:16px;color:#0A5BF0;font-size:30px;font-weight:700;letter-spacing:4px;text-align:center">{{ content.highlight }}</p>
      {% endif %}
      {% if content.details %}
      <table width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 20px;font-size:15px">
        {% for label, value in content.details %}
        <tr>
          <th scope="row" align="left" valign="top" style="padding:10px 12px 10px 0;border-bottom:1px solid #E5E7EB;color:#5B6472;font-weight:400">{{ label }}</th>
          <td align="right" valign="top" style="padding:10px 0;border-bottom:1px solid #E5E7EB;font-weight:600">{{ value }}</td>
        </tr>
        {% endfor %}
      </table>
      {% endif %}
      {% for image in content.images %}
      <p style="margin:0 0 16px;padding:20px;border:1px solid #E5E7EB;border-radius:16px;font-weight:600;text-align:center">
        <img src="cid:image-{{ loop.index }}" width="220" alt="{{ image.caption }}" style="display:block;margin:0 auto 8px">
        {% for line in image.caption.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor %}
      </p>
      {% endfor %}
      {% for note in content.notes %}
      <p style="margin:0 0 8px;color:#5B6472;font-size:14px">{{ note }}</p>
      {% endfor %}
    </td></tr>
    <tr><td style="padding:16px 28px;color:#5B6472;font-size:13px;text-align:center">Marvento Resort · Costa Daurada<br>{{ footer }}</td></tr>
  </table>
</td></tr>
</table>
</body>
</html>
