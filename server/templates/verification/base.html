<!doctype html>
<html lang="{{ language.get_code() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>{{ language.get_text("page_title") }} · Fieldseal</title>
  <link rel="icon" href="{{ self::format_asset_url("seal.svg") }}">
  <link rel="stylesheet" href="{{ self::format_asset_url("page.css") }}">
  <script type="module" src="{{ self::format_asset_url("page.js") }}"></script>
</head>
<body>
  <svg class="symbols" aria-hidden="true">
    <symbol id="verified" viewBox="0 0 24 24"><path d="M12 2.5l8 3.5v5.5c0 4.8-3.3 8.8-8 10-4.7-1.2-8-5.2-8-10V6zM8.5 12l2.5 2.5 4.5-5"/></symbol>
    <symbol id="failed" viewBox="0 0 24 24"><path d="M12 2.5l8 3.5v5.5c0 4.8-3.3 8.8-8 10-4.7-1.2-8-5.2-8-10V6zM12 7.5v5M12 16v.1"/></symbol>
    <symbol id="alert" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9.5"/><path d="M12 7.5v5M12 16.2v.1"/></symbol>
    <symbol id="download" viewBox="0 0 24 24"><path d="M12 4v11M7.5 11l4.5 4.5 4.5-4.5M5 20h14"/></symbol>
    <symbol id="document" viewBox="0 0 24 24"><path d="M14 3H6v18h12V7zM14 3v4h4M9.5 13.5l2 2 3-3.5"/></symbol>
    <symbol id="link" viewBox="0 0 24 24"><path d="M9 7H7a5 5 0 0 0 0 10h2M15 7h2a5 5 0 0 1 0 10h-2M7.5 12h2M14.5 12h2"/></symbol>
  </svg>
  <header class="masthead">
    <img src="{{ self::format_asset_url("seal.svg") }}" alt="" width="32" height="32">
    <span class="wordmark">Fieldseal</span>
    <span class="secondary">{{ language.get_text("page_title") }}</span>
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer class="secondary">{{ language.get_text("sealed") }}</footer>
</body>
</html>
