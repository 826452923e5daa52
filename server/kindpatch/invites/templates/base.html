<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{% block title %}{% endblock %}</title>
<style>
  {% for weight, uri in font_uris.items() %}
  @font-face { font-family: Nunito; font-weight: {{ weight }}; src: url({{ uri }}) format("woff2"); }
  {% endfor %}
  :root {
    --background: #ECF2FF; --surface: #FFFFFF; --text: #1F2937; --text-muted: #566379;
    --outline: #8391A7; --primary: #CF1F69; --on-primary: #FFFFFF; --primary-container: #FFEAF2;
  }
  * { box-sizing: border-box; margin: 0; }
  body { font-family: Nunito, ui-rounded, system-ui, sans-serif; color: var(--text); overflow-wrap: anywhere; }
  strong, h1, h2 { font-weight: 800; }
  .rose { --fill: #FF6B9D; --container: #FFE6F0; --icon: #B81B5B; }
  .mint { --fill: #4ECDC4; --container: #DBF6F3; --icon: #0A6B63; }
  .amber { --fill: #FFB347; --container: #FFF0D6; --icon: #8F4A00; }
  .grey { --fill: #C7D0E0; --container: #ECF0F7; --icon: #566379; }
  {% block styles %}{% endblock %}
</style>
</head>
<body>
<svg width="0" height="0" style="position: absolute" aria-hidden="true">
  <defs>
    <g id="patch">
      {% for index in range(12) %}
      <circle cx="50" cy="12" r="12" transform="rotate({{ index * 30 }} 50 50)" fill="var(--fill)"/>
      {% endfor %}
      <circle cx="50" cy="50" r="42" fill="var(--fill)"/>
      <circle cx="50" cy="50" r="37" fill="none" stroke="#FFFFFF" stroke-width="2" stroke-linecap="round" stroke-dasharray="4.5 5.2"/>
      <circle cx="50" cy="50" r="30" fill="var(--container)"/>
    </g>
    <path id="heart" fill="var(--icon)" d="M50 66C38 58 34 52 34 45.5a8.8 8.8 0 0 1 16-5 8.8 8.8 0 0 1 16 5C66 52 62 58 50 66Z"/>
    <path id="star" fill="var(--icon)" stroke="var(--icon)" stroke-width="3" stroke-linejoin="round" d="m50 35 4.4 10 10.8 1-8.2 7.3 2.4 10.7-9.4-5.6-9.4 5.6 2.4-10.7-8.2-7.3 10.8-1Z"/>
    <path id="leaf" fill="var(--icon)" d="M36 64C33 45 45 35 65 35c1 19-8 30-25 28l13-16Z"/>
  </defs>
</svg>
{% block content %}{% endblock %}
</body>
</html>
