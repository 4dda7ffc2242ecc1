<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FAF9F6" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0F172A" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="preload" as="font" href="/vendor/fonts/Inter_500Medium.woff2" crossorigin />
    <link rel="preload" as="font" href="/vendor/fonts/Inter_700Bold.woff2" crossorigin />
    <link rel="preload" as="font" href="/vendor/fonts/Inter_800ExtraBold.woff2" crossorigin />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background-color: #faf9f6;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #0f172a;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/icon-192.png') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Coilside.</noscript>
    <div id="root"></div>
  </body>
</html>
