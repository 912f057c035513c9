<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F2F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <title>Employee Perks</title>
    <link rel="icon" href="./icon.svg" />
    <style>
      @font-face {
        font-family: Feather;
        src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
      }
      html,
      body,
      main,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #e3e3e9;
      }
      #root {
        display: flex;
        max-width: 30rem;
        margin: auto;
        background: #f2f2f7;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1c1c1e;
        }
        #root {
          background: #000;
        }
      }
      /* Brings a form's button above the keyboard along with its field. */
      input {
        scroll-margin-bottom: 7rem;
      }
      /* It grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <main>
      <div id="root"></div>
      <div id="announcer" role="status"></div>
    </main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
