<!doctype html>
<html lang="%LANG_ISO_CODE%" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A child's swipe must not become the browser's Back or Reload. */
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fafafa;
        /* Two fingers must not zoom: a child can't undo it. The browser's own zoom setting still works. */
        touch-action: pan-x pan-y;
        -webkit-touch-callout: none;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
