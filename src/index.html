<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="theme-color" content="#F9F9F9">
    <title>Mix Review</title>
    <link rel="icon" href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='6' fill='%23FF492F'/%3E%3Cpath d='M6 13v6M11 9v14M16 5v22M21 11v10M26 14v4' stroke='%23fff' stroke-width='3' stroke-linecap='round'/%3E%3C/svg%3E">
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: #E4E4E4; }
      #root { display: flex; flex-direction: column; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Mix Review needs JavaScript.</noscript>
  </body>
</html>
