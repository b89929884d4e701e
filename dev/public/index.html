<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Deckle</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      /* expo-checkbox has a focusable input, a white fill and square corners only in a browser. */
      [aria-hidden='true'] > * > input[type='checkbox'] {
        display: none;
      }
      [aria-hidden='true'] > * > input[type='checkbox']:not(:checked) + div {
        background-color: transparent;
      }
      input[type='checkbox'] + div {
        border-radius: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
