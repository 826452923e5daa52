{% extends "base.html" %}
{% from "macros.html" import render_patch %}
{% block title %}Your Kindpatch invite{% endblock %}
{% block styles %}
  :root { color-scheme: light dark; }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #12172A; --surface: #1D243B; --text: #F1F4FB; --text-muted: #A3AFC6;
      --primary: #FF8FB5; --on-primary: #3D0A20; --primary-container: #40243C;
    }
  }
  body { display: grid; place-items: center; min-height: 100vh; padding: 32px 16px; background: var(--background); line-height: 1.375; text-align: center; }
  main { width: 100%; max-width: 400px; }
  .patches { display: flex; justify-content: center; align-items: flex-end; }
  .patch { width: 72px; }
  .patch:nth-child(2) { position: relative; width: 120px; margin: 0 -10px; }
  .brand { margin-top: 8px; color: var(--primary); font-size: 1.75rem; font-weight: 800; }
  .card { display: grid; gap: 16px; margin-top: 24px; padding: 24px; border-radius: 24px; background: var(--surface); box-shadow: 0 4px 16px rgb(31 41 55 / 6%); }
  h1 { font-size: 1.375rem; line-height: 1.27; }
  h1, p { text-wrap: balance; }
  .muted { color: var(--text-muted); }
  .small { font-size: 0.875rem; }
  .button { padding: 15px; border-radius: 18px; background: var(--primary); color: var(--on-primary); font-weight: 800; text-decoration: none; }
  .button:active { opacity: 0.8; }
  .button:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
  .code { margin-top: 8px; padding: 12px 8px; border: 2px dashed var(--primary); border-radius: 14px; background: var(--primary-container); font-size: clamp(1.125rem, 5.6vw, 1.375rem); font-weight: 800; letter-spacing: 0.06em; -webkit-user-select: all; user-select: all; }
  footer { margin-top: 16px; padding: 0 16px; }
{% endblock %}
{% block content %}
<main>
  <div class="patches">
    {{ render_patch("mint" if invite else "grey", "leaf") }}
    {{ render_patch("rose" if invite else "grey", "heart") }}
    {{ render_patch("amber" if invite else "grey", "star") }}
  </div>
  <p class="brand">Kindpatch</p>
  <p class="muted">Small missions. Big values.</p>
  {% if invite %}
  <section class="card">
    <h1>You’re invited to join<br><bdi>{{ invite.class_name or "your school" }}</bdi></h1>
    <a class="button" href="{{ app_link }}">Open in Kindpatch</a>
    <div>
      <p class="muted small">Or type this code in the app</p>
      <p class="code">{{ code }}</p>
    </div>
  </section>
  <footer class="muted small">No app yet? Ask your school how to get Kindpatch on your phone, then open this link again.</footer>
  {% else %}
  <section class="card">
    <h1>We can’t open this invite</h1>
    <p class="muted">{{ message }}</p>
  </section>
  {% endif %}
</main>
{% endblock %}
