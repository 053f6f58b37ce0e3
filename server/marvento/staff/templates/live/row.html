{% import "macros/ui.html" as ui %}
{% import "macros/status.html" as statuses %}
{% import "macros/forms.html" as forms with context %}
{% set path = "/staff/live/pois/" ~ row.poi.id %}

<details id="poi-{{ row.poi.id }}" class="board-row" name="poi">
  <summary>
    {% if row.poi.photo_ids %}
      <img src="{{ row.poi.photo_ids[0] | photo_path }}?size=small" alt="" width="48" height="48" loading="lazy">
    {% endif %}
    <span class="board-name">
      <strong>{{ row.poi.name | english }}</strong>
      {% if row.override %}
        <span class="hint is-overridden">Set by staff, {{ row.override.confirmed_at | recent(now) }}</span>
      {% elif not row.is_within_hours %}
        <span class="hint">Outside opening hours</span>
      {% elif row.is_feed_stale %}
        <span class="hint is-stale">{{ "No feed since " ~ row.reading.confirmed_at | recent(now) if row.reading else "No feed yet" }}</span>
      {% elif row.poi.show_times %}
        <span class="hint">{{ row.live.next_show_times | map("time") | join(" · ") or "No more shows today" }}</span>
      {% else %}
        <span class="hint">{{ "Following the feed" if row.poi.has_feed else "Following its hours" }}</span>
      {% endif %}
    </span>
    {{ statuses.live_pill(row) }}
    {{ ui.icon("chevron-down") }}
  </summary>

  <div class="stack">
    {% if not row.is_within_hours %}
      {{ ui.alert("Visitors see it closed until its opening hours begin.") }}
    {% endif %}
    {% if row.override %}
      {{ forms.action_button(path ~ "/lift-override", "Follow the feed again" if row.poi.has_feed else "Follow its hours again", class="primary", icon="restart") }}
    {% endif %}

    {% if row.upcoming_performances %}
      <fieldset>
        <legend>Today’s performances</legend>
        <div class="cluster">
          {% for performance in row.upcoming_performances %}
            {% set values = {"starts_at": performance.starts_at.isoformat()} %}
            {% if performance.is_cancelled %}
              {{ forms.action_button(path ~ "/restore-performance", "Restore " ~ performance.starts_at | time, values, class="info") }}
            {% else %}
              {{ forms.action_button(path ~ "/cancel-performance", "Cancel " ~ performance.starts_at | time, values) }}
            {% endif %}
          {% endfor %}
        </div>
      </fieldset>
    {% endif %}

    {% call forms.post_form(path ~ "/override") %}
      <fieldset>
        <legend>Status</legend>
        <div class="cluster">
          {% for status, label in status_labels.items() %}
            <button class="button {{ 'info' if status == row.live.status }}" name="status" value="{{ status }}">{{ label }}</button>
          {% endfor %}
        </div>
      </fieldset>
      {% if row.poi.type == "attraction" %}
        <fieldset>
          <legend>Open, with a wait in minutes</legend>
          <div class="wait-choices">
            {% for minutes in wait_choices %}
              <button class="button {{ 'info' if minutes == row.live.wait_minutes }}" name="wait_minutes" value="{{ minutes }}" aria-label="{{ minutes }} minutes">{{ minutes }}</button>
            {% endfor %}
          </div>
        </fieldset>
      {% endif %}
    {% endcall %}
  </div>
</details>
