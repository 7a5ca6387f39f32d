<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Steadyway</title>
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg width="62" height="14" viewBox="0 0 62 14" fill="currentColor">
        <path d="M0 9h3v4H0zM4.5 6.5h3V13h-3zM9 4h3v9H9zM13.5 1h3v12h-3z" />
        <path d="M28 13 20.5 4a11.5 11.5 0 0 1 15 0z" />
        <rect x="40" y="2" width="19" height="10" rx="2.5" />
        <path d="M60 5.5h2v3h-2z" />
      </svg>
    </div>
    <div class="home-indicator" aria-hidden="true"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
