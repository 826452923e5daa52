{% macro render_patch(accent, icon) %}
<svg class="patch {{ accent }}" viewBox="0 0 100 100" aria-hidden="true"><use href="#patch"/><use href="#{{ icon }}"/></svg>
{% endmacro %}
