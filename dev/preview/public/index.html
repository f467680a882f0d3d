<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Zecchino preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #060d18;
      }
      #root {
        position: relative;
        display: flex;
        max-width: 430px;
        height: 100%;
        margin: auto;
        overflow: clip;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone keeps a covered screen laid out. At zero height a virtualized list mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
