<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F3F5F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A0C0D" media="(prefers-color-scheme: dark)" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="format-detection" content="telephone=no" />
    <!-- The app has its own languages, and a browser's translation would send names away. -->
    <meta name="google" content="notranslate" />
    <title>Club Kiosk</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon-64.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      html {
        background: #f3f5f7;
        -webkit-tap-highlight-color: transparent;
        -webkit-touch-callout: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0a0c0d;
        }
      }
      #root {
        display: flex;
      }
      /* Two quick taps are two taps, not a zoom. Scrolling areas do not inherit this. */
      * {
        touch-action: manipulation;
      }
    </style>
  </head>
  <body>
    <noscript>Club Kiosk needs JavaScript. Turn it on in this browser's settings.</noscript>
    <div id="root"></div>
  </body>
</html>
