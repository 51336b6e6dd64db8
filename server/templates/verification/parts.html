{% macro icon(name) %}<svg class="icon" aria-hidden="true"><use href="#{{ name }}"/></svg>{% endmacro %}

{% macro notice(tone, icon_name, title, message) %}
<section class="notice {{ tone }}">
  <svg class="icon" aria-hidden="true"><use href="#{{ icon_name }}"/></svg>
  <div><h2>{{ title }}</h2><p>{{ message }}</p></div>
</section>
{% endmacro %}

{% macro badge(is_verified) %}
{%- if is_verified -%}
<span class="badge success"><svg class="icon" aria-hidden="true"><use href="#verified"/></svg>{{ language.get_text("verified") }}</span>
{%- else -%}
<span class="badge danger"><svg class="icon" aria-hidden="true"><use href="#failed"/></svg>{{ language.get_text("failed") }}</span>
{%- endif -%}
{% endmacro %}

{% macro pdf_check(sha256) %}
<section class="card" id="pdf-check" data-sha256="{{ sha256 }}">
  <h2>{{ language.get_text("page_check_title") }}</h2>
  <p class="secondary">{{ language.get_text("page_check_message") }}</p>
  <div role="status">
    <p class="result success" data-result="match" hidden><svg class="icon" aria-hidden="true"><use href="#verified"/></svg>{{ language.get_text("page_check_match") }}</p>
    <p class="result danger" data-result="mismatch" hidden><svg class="icon" aria-hidden="true"><use href="#failed"/></svg>{{ language.get_text("page_check_mismatch") }}</p>
    <p class="result warning" data-result="error" hidden><svg class="icon" aria-hidden="true"><use href="#alert"/></svg>{{ language.get_text("page_check_error") }}</p>
  </div>
  <div class="buttons">
    <label class="button primary">
      <svg class="icon" aria-hidden="true"><use href="#document"/></svg>{{ language.get_text("page_check_choose") }}
      <input type="file" accept="application/pdf">
    </label>
    {{ caller() }}
  </div>
  <dl><dt>{{ language.get_text("page_check_hash") }}</dt><dd class="hash">{{ sha256 }}</dd></dl>
</section>
{% endmacro %}
