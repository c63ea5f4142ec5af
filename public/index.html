<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      * {
        font-synthesis: none !important;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #fff8f0;
      }
      #root {
        display: flex;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      textarea {
        field-sizing: content;
      }
      textarea::placeholder {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      /* Focus on a sheet that is still rising would scroll its frame, and leave the sheet out of place. */
      [aria-modal] [style*='overflow: hidden'] {
        overflow: clip !important;
      }
      /* In a browser the router only stacks the other tabs underneath, where the keyboard would still reach them. */
      [aria-hidden='true'] main {
        visibility: hidden;
        content-visibility: hidden;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #221a26;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
