{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Staff{% endblock %}
{% block subtitle %}Operators have the live board, the gate, tables, arrivals and booking look-up. Administrators have everything.{% endblock %}

{% block content %}
  {% call forms.post_form("/staff/users", form, class="card stack") %}
    <h2>Add someone</h2>
    <div class="form-row">
      {{ forms.field(form.email, autocomplete="off") }}
      {{ forms.field(form.role) }}
      <button class="button primary">Add</button>
    </div>
  {% endcall %}

  {% call ui.table(["Email", "Role", "Last signed in", ""]) %}
    {% for user in users %}
      {% set path = "/staff/users/" ~ user.id %}
      {% set other_role = "operator" if user.is_administrator else "administrator" %}
      <tr>
        <td><strong>{{ user.email }}</strong> {% if user.id == staff_user.id %}<span class="secondary">(you)</span>{% endif %}</td>
        <td data-label="Role">{{ ui.pill(user.role | label, "info" if user.is_administrator else "neutral") }}</td>
        <td data-label="Last signed in">{{ user.last_sign_in_at | datetime if user.last_sign_in_at else "Never" }}</td>
        <td class="actions">
          <div class="cluster">
            {{ forms.action_button(path ~ "/role", "Make " ~ other_role, {"role": other_role}, confirm="Make " ~ user.email ~ " an " ~ other_role ~ "?") }}
            {{ forms.action_button(path ~ "/remove", "Remove", class="danger", confirm="Remove " ~ user.email ~ "? They’re signed out at once.") }}
          </div>
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
