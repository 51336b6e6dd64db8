{% extends "verification/base.html" %}
{% import "verification/parts.html" as parts %}

{% block content %}
{% if !is_report_signed %}
  {{ parts::notice("danger", "failed", language.get_text("page_unsigned_title"), language.get_text("page_unsigned_message")) }}
{% else if !report.is_pdf_intact %}
  {{ parts::notice("danger", "failed", language.get_text("page_pdf_changed_title"), language.get_text("page_pdf_changed_message")) }}
{% endif %}
{% if outcome == RecheckOutcome::StorageUnavailable %}
  {{ parts::notice("warning", "alert", language.get_text("page_unchecked_title"), language.get_text("page_unchecked_message")) }}
{% endif %}

<section class="notice {% if proof.failed_count == 0 %}success{% else %}danger{% endif %}">
  {% if proof.failed_count == 0 %}{{ parts::icon("verified") }}{% else %}{{ parts::icon("failed") }}{% endif %}
  <div>
    <h2>{{ proof.verdict }}</h2>
    <p>{{ proof.checked_at }} {{ proof.deletions }}</p>
    {% if missing_count > 0 %}<p>{{ language.format_count("page_missing", *missing_count) }}</p>{% endif %}
    {% if outcome == RecheckOutcome::Deferred %}<p>{{ language.get_text("page_deferred") }}</p>{% endif %}
  </div>
</section>

<section class="summary">
  <div class="hero">
    <p>{{ proof.business_name }}</p>
    <h1>{{ proof.title }}</h1>
    <p>{{ proof.edition }}</p>
  </div>
  <a class="pair" href="#items" aria-label="{{ language.get_text("items") }}">
    {% for item in proof.items.iter().take(2) %}{% if item.has_thumbnail %}
    <figure><img alt="" src="/verify/{{ report.link_token }}/media/{{ item.id }}/thumbnail"><figcaption>{{ item.label }}</figcaption></figure>
    {% endif %}{% endfor %}
  </a>
  <dl class="facts">
    <div class="wide"><dt>{{ language.get_text("site") }}</dt><dd>{{ proof.site_address }}</dd></div>
    <div><dt>{{ language.get_text("customer") }}</dt><dd>{{ proof.customer_name }}</dd></div>
    <div><dt>{{ language.get_text("assignee") }}</dt><dd>{{ proof.assignee_name }}</dd></div>
    <div><dt>{{ language.get_text("started") }}</dt><dd>{{ proof.started_at }}</dd></div>
    <div><dt>{{ language.get_text("completed") }}</dt><dd>{{ proof.completed_at }}</dd></div>
    <div><dt>{{ language.get_text("duration") }}</dt><dd>{{ proof.duration }}</dd></div>
    {% if let Some(note) = proof.completion_note %}
    <div class="note"><dt>{{ language.get_text("note") }}</dt><dd>{{ note }}</dd></div>
    {% endif %}
  </dl>
</section>

{% if is_report_signed %}
  {% call parts::pdf_check(report.sha256) %}
    {% if report.is_pdf_intact %}
    <a class="button outline" href="/verify/{{ report.link_token }}/pdf">{{ parts::icon("download") }}{{ language.get_text("page_download_pdf") }}</a>
    {% endif %}
  {% endcall %}
{% endif %}

<div class="section-heading" id="items">
  <h2>{{ language.get_text("items") }}</h2>
  <p class="secondary">{{ proof.counts }}</p>
</div>
<div class="items">
  {% for item in proof.items %}
  {% let files = "/verify/{}/media/{}"|format(report.link_token, item.id) %}
  <article class="item{% if !item.is_verified %} failed{% endif %}" aria-label="{{ item.label }}">
    {% if item.has_stamped_video %}
    <video class="picture" controls playsinline preload="none" poster="{{ files }}/thumbnail" src="{{ files }}/stamped_video"></video>
    {% else if item.has_thumbnail %}
    <a href="{{ files }}/original"><img class="picture" loading="lazy" alt="{{ item.label }}" src="{{ files }}/thumbnail"></a>
    {% else %}
    <p class="picture placeholder">{{ item.placeholder }}</p>
    {% endif %}
    <div class="caption">
      <div class="heading">
        <h3>{{ item.label }}{% if let Some(tag) = item.video_tag %} <span class="secondary">{{ tag }}</span>{% endif %}</h3>
        {{ parts::badge(item.is_verified) }}
      </div>
      <p>{{ item.stamp_text }}</p>
      {% for line in item.details %}<p class="secondary">{{ line }}</p>{% endfor %}
      <div class="tools">
        <details><summary>{{ language.get_text("page_details") }}</summary><p class="hash">SHA-256 {{ item.sha256 }}</p></details>
        <a href="{{ files }}/original" download="{{ item.label }}.{% if item.is_video %}mp4{% else %}jpg{% endif %}"
           aria-label="{{ language.get_text("page_download_label") }}: {{ item.label }}">{{ parts::icon("download") }}{{ language.get_text("page_download_original") }}</a>
      </div>
    </div>
  </article>
  {% endfor %}
</div>

<section class="card guide">
  <h2>{{ language.get_text("guide") }}</h2>
  <p>{{ parts::badge(true) }} {{ language.get_text("guide_verified") }}</p>
  {% if proof.failed_count > 0 %}<p>{{ parts::badge(false) }} {{ language.get_text("guide_failed") }}</p>{% endif %}
  <p class="secondary">{{ proof.time_zone }}</p>
</section>

<section class="card">
  <dl><dt>{{ language.get_text("page_issuer") }}</dt><dd>{{ proof.business_name }}</dd></dl>
  {% if !proof.business_contact.is_empty() %}<p class="secondary">{{ proof.business_contact }}</p>{% endif %}
</section>
{% endblock %}
