<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Driftwatt simulator</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 480px;
        margin: 24px auto;
        padding: 0 16px;
        font:
          16px/1.5 Roboto,
          system-ui,
          sans-serif;
      }
      fieldset {
        margin: 16px 0;
        border: 1px solid #8888;
        border-radius: 12px;
      }
      label {
        display: block;
        padding: 6px 0;
      }
      select,
      input:not([type='checkbox']) {
        box-sizing: border-box;
        width: 100%;
      }
      select,
      input,
      button {
        padding: 8px;
        font: inherit;
      }
    </style>
    <script type="module" src="/controls.js"></script>
  </head>
  <body>
    <h1>Simulated portal</h1>
    <p>
      Keep <a href="/" target="_blank">the app</a> visible in another window. In
      a hidden tab it sleeps, as it does in a phone's background.
    </p>
    <fieldset id="faults">
      <legend>Faults</legend>
    </fieldset>
    <fieldset id="gateways">
      <legend>Silence a gateway</legend>
    </fieldset>
    <form>
      <fieldset>
        <legend>Hold a reading at a value</legend>
        <label
          >Installation
          <select name="siteId"></select
        ></label>
        <label
          >Reading <input name="readingId" value="battery/256/Soc" required
        /></label>
        <label
          >Value (empty for no value)
          <input name="value" type="number" step="any" value="28"
        /></label>
        <button name="setValue">Set value</button>
        <button name="releaseValue">Release</button>
      </fieldset>
    </form>
    <output></output>
  </body>
</html>
