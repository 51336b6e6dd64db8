{% extends "verification/base.html" %}
{% import "verification/parts.html" as parts %}

{% block content %}
<section class="card message">
  <span class="emblem">{{ parts::icon("link") }}</span>
  <h1>{{ title }}</h1>
  <p class="secondary">{{ message }}</p>
</section>
{% endblock %}
