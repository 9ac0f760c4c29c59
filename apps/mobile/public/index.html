<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#4EC3E0" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #fff8ec;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: #7fd4e8 url('/app/icon-192.png') center / 128px no-repeat;
      }
      /* A picker's own control is unseen, so its frame shows the keyboard's focus. */
      div:has(> select:focus-visible, > input[type='date']:focus-visible) {
        outline: 2px solid #16708b;
        border-radius: 18px;
      }
    </style>
  </head>
  <body>
    <noscript>Mitthu needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
