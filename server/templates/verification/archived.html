{% extends "verification/base.html" %}
{% import "verification/parts.html" as parts %}

{% block content %}
<section class="summary">
  <div class="hero">
    <p>{{ language.get_text("page_issuer") }}</p>
    <h1 dir="auto">{{ business_name }}</h1>
    <p>{{ edition }}</p>
  </div>
</section>
{% if is_report_signed %}
  {{ parts::notice("info", "document", language.get_text("page_archived_title"), language.get_text("page_archived_message")) }}
  {% call parts::pdf_check(sha256) %}{% endcall %}
{% else %}
  {{ parts::notice("danger", "failed", language.get_text("page_unsigned_title"), language.get_text("page_unsigned_message")) }}
{% endif %}
{% endblock %}
