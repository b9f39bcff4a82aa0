<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior-y: none;
        background: #f5f7f5;
      }
      #root {
        display: flex;
      }
      /* Outside #root, so that it stays while the app renders nothing and reads its storage. */
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        background: #1b4d25 url('/icons/splash.svg') center / 240px no-repeat;
      }
      #root:has([role]) + #splash {
        display: none;
      }
      #splash p {
        margin: calc(50vh + 96px) 24px 0;
        color: #fff;
        font:
          16px/24px system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <noscript
        ><p>Leafmark needs JavaScript. Turn it on in your browser, then reload this page.</p></noscript
      >
    </div>
  </body>
</html>
