<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#006C4C" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: Canvas;
      }
      #root {
        display: flex;
      }
      /* Two rings, so that one of them shows on any ground. */
      [tabindex='0']:focus-visible,
      :is(a, button):focus-visible {
        outline: 2px solid CanvasText !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      [data-input-box]:focus-within {
        outline-width: 2px;
        outline-style: solid;
      }
      [data-input-box] :is(input, select, textarea),
      [tabindex='-1']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
