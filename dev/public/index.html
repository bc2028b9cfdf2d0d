<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/system.css" />
    <script>
      if (self === top && innerWidth >= 760) location.replace(`/preview.html${location.search}`);
    </script>
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      9:41
      <svg
        width="72"
        height="14"
        viewBox="0 0 72 14"
        fill="none"
        stroke="currentColor"
        stroke-linecap="round"
      >
        <path d="M2 12v-2M6.5 12V7.5M11 12V5M15.5 12V2" stroke-width="3" />
        <path d="M25 5a10 10 0 0 1 14 0M28 8.5a6 6 0 0 1 8 0M31.7 12h.6" stroke-width="2.2" />
        <rect x="46.5" y="1.5" width="22" height="11" rx="3.5" opacity=".5" />
        <rect x="48.5" y="3.5" width="18" height="7" rx="1.7" fill="currentColor" />
        <path d="M70.5 5.5v3" opacity=".5" />
      </svg>
    </div>
    <div class="home-indicator"></div>
  </body>
</html>
