<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Driftwatt</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/icons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        font-family: Roboto, system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      /* A phone draws no ring around the field that has the caret. */
      input[role='searchbox'] {
        outline: none;
      }
      /* Below the header's buttons, and above the floating add button. */
      #toast {
        position: fixed;
        left: 12px;
        bottom: 96px;
        z-index: 10000;
        display: flex;
        max-width: min(280px, 75vw);
        border-radius: 12px;
        background: #2b2f3a;
        box-shadow: 0 4px 16px #0006;
      }
      #toast button {
        min-width: 44px;
        padding: 10px 12px;
        border: 0;
        background: none;
        color: #fff;
        font: inherit;
        font-size: 13px;
        cursor: pointer;
      }
      #toast button:first-child {
        text-align: left;
        white-space: pre-line;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="toast" aria-label="Notification" aria-live="polite"></aside>
    <script src="/canvaskit.js"></script>
    <script src="/BUNDLE_PATH"></script>
  </body>
</html>
