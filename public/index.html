<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F5F4F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1A1A" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f4f0;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* Inside the control, where no scrolling or rounded parent clips it. */
      :focus-visible {
        outline-offset: -2px;
      }
      @media (hover: hover) {
        :is([role='button'], [role='tab'], [role='radio']):not([tabindex='-1']):hover {
          background-image: linear-gradient(rgb(128 128 128 / 10%) 0 0);
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a1a1a;
          color: #ecedee;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tickover needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
