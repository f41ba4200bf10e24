<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hereabouts preview</title>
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
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      .desktop {
        display: grid;
        place-items: center;
        background: #dfe4ef;
      }
      .desktop iframe {
        width: 390px;
        height: min(844px, 100vh - 40px);
        border: 10px solid #0d1325;
        border-radius: 52px;
      }
      /* A desktop browser reports no insets, so the element that measures them gets a phone's. */
      [style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }
      @media (max-height: 667px) {
        [style*='safe-area-inset-top'] {
          padding: 20px 0 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module">
      const MAX_PHONE_WIDTH = 600;
      const {apiPort, bundlePath, fonts} = PREVIEW_SETTINGS;

      function showPhoneFrame() {
        const frame = document.createElement('iframe');
        frame.title = 'Hereabouts';
        frame.src = location.href;
        document.body.className = 'desktop';
        document.body.replaceChildren(frame);
      }

      async function loadFont({family, url}) {
        document.fonts.add(await new FontFace(family, `url(${url})`).load());
      }

      function reloadOnSourceChange(bundleUrl) {
        const socket = new WebSocket(`ws://${location.host}/hot`);
        socket.onopen = () =>
          socket.send(
            JSON.stringify({
              type: 'register-entrypoints',
              entryPoints: [bundleUrl],
            }),
          );
        socket.onmessage = ({data}) => {
          const {type, body} = JSON.parse(data);
          if (type === 'update' && !body.isInitialUpdate) {
            location.reload();
          }
        };
      }

      async function showBundleError(bundleUrl) {
        const {message} = await (await fetch(bundleUrl)).json();
        document.body.innerText = message;
        throw new Error(message);
      }

      async function startApp() {
        await Promise.all(fonts.map(loadFont));
        window.apiUrl = `http://${location.hostname}:${apiPort}`;
        const script = document.createElement('script');
        script.src = bundlePath;
        script.onerror = () => showBundleError(script.src);
        if (!navigator.webdriver) {
          script.onload = () => reloadOnSourceChange(script.src);
        }
        document.head.append(script);
      }

      if (window.innerWidth > MAX_PHONE_WIDTH) {
        showPhoneFrame();
      } else {
        startApp();
      }
    </script>
  </body>
</html>
