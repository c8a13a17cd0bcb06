<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <title>Storypole</title>
    <link rel="icon" href="data:," />
    <style>
      /* Off Apple platforms, the first family of react-native-web's system stack stands in for the tablet's font. */
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 100 900;
        src: url('/fonts/inter-latin-wght-normal.woff2');
      }
      /* A pinch zooms the sheet, never the page. */
      * {
        touch-action: pan-x pan-y;
      }
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #14305a;
        user-select: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
    <script src="/canvaskit/canvaskit.js"></script>
    <script type="module" src="/bootstrap.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
