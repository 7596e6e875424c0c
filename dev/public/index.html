<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sennight</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /*
       * On a phone a covered screen keeps its layout. A browser collapses it, so
       * that a virtualised list measures empty rows and renders them all.
       */
      div[aria-hidden='true']:is(
          [style*='display: none'],
          [style*='opacity: 0;']
        ) {
        display: flex !important;
        visibility: hidden;
      }
      /* On a phone a covered tab takes no focus. */
      div[style*='z-index: -1;'] {
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
