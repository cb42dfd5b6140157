<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Bartizan</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone keeps a covered screen laid out. Without that, its list would lose its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* And it detaches the tabs that are not showing, which here only lie underneath. */
      [aria-hidden='true'][style*='z-index: -1'] {
        visibility: hidden;
      }
    </style>
    <script>
      // Where this exists, React's development build diffs every prop for the profiler: minutes for 100,000 hosts.
      delete console.timeStamp;
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
