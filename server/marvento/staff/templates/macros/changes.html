{% import "macros/ui.html" as ui %}

{% macro change_table(entries) %}
  {% call ui.table(["Change", "Who", "When"]) %}
    {% for entry in entries %}
      <tr>
        <td>{{ entry.description }}</td>
        <td class="secondary">{{ entry.author }}</td>
        <td class="secondary nowrap">{{ entry.created_at | datetime }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endmacro %}
