{% extends "base.html" %}
{% from "macros.html" import render_patch %}
{% block title %}Invite cards: {{ class_name }}{% endblock %}
{% block styles %}
  /* Four rows of two cards fit on both A4 and Letter. */
  @page { margin: 10mm; }
  body { font-size: 8.5pt; line-height: 1.25; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  .row { display: flex; justify-content: space-between; max-width: 190mm; margin: 0 auto; padding-bottom: 2.5mm; break-inside: avoid; page-break-inside: avoid; }
  .card { display: flex; flex-direction: column; justify-content: space-between; width: 49.2%; min-height: 58mm; padding: 3mm 5mm; border: 0.3mm dashed var(--outline); border-radius: 5mm; }
  header, .identity { display: flex; align-items: center; }
  .patch { flex: none; width: 7mm; height: 7mm; margin-right: 2mm; }
  .brand { flex: none; margin-right: auto; padding-right: 3mm; color: var(--primary); font-size: 12pt; }
  .class-name { text-align: right; }
  .identity { justify-content: space-between; margin: 1mm 0; }
  h2 { margin-bottom: 1.5mm; font-size: 12pt; line-height: 1.15; }
  .qr { flex: none; width: 23mm; height: 23mm; margin: 1mm 0 1mm 4mm; }
  .code { padding: 1.2mm; border-radius: 2.5mm; background: var(--primary-container); font-size: 15pt; font-weight: 800; letter-spacing: 0.08em; text-align: center; }
  .muted { color: var(--text-muted); }
  footer { margin-top: 1.5mm; font-size: 7.5pt; text-align: center; }
{% endblock %}
{% block content %}
{% for row in invites | batch(2) %}
<div class="row">
  {% for invite in row %}
  <article class="card">
    <header>
      {{ render_patch("rose", "heart") }}
      <strong class="brand">Kindpatch</strong>
      <strong class="class-name muted"><bdi>{{ class_name }}</bdi>{{ " · " ~ invite.role | capitalize if invite.role != "student" }}</strong>
    </header>
    <div class="identity">
      <div>
        <h2><bdi>{{ invite.name or "Welcome!" }}</bdi></h2>
        <p class="muted">You will sign in with</p>
        <p><strong>{{ invite.email.partition("@")[0] }}<wbr>@{{ invite.email.partition("@")[2] }}</strong></p>
      </div>
      {{ invite.link | render_qr_svg | safe }}
    </div>
    <div>
      <p class="code">{{ invite.code }}</p>
      <footer class="muted">Scan the square, or type this code in the Kindpatch app.<br>It works once, until {{ invite.expires_at | format_date }}. Keep this card safe.</footer>
    </div>
  </article>
  {% endfor %}
</div>
{% else %}
<p>{{ class_name }} has no open invites.</p>
{% endfor %}
{% endblock %}
