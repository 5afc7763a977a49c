<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0f1c47" />
    <meta name="color-scheme" content="light dark" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="HSK Phrases" />
    <!-- Light icons over the app's own navy bar, which keeps clear of them by the safe area. -->
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <title>HSK Phrases</title>
    <link rel="icon" href="/assets/images/mark.svg" />
    <link rel="apple-touch-icon" href="apple-touch-icon.png" vite-ignore />
    <link rel="manifest" href="manifest.json" vite-ignore />
    <link rel="preload" as="font" crossorigin href="/fonts/SourceSans3-Regular.ttf" />
    <link rel="preload" as="font" crossorigin href="/fonts/SourceSans3-SemiBold.ttf" />
    <link rel="preload" as="font" crossorigin href="/fonts/NotoSansSC-Medium.ttf" />
    <link rel="preload" as="font" crossorigin href="/fonts/NotoSansSC-Regular.ttf" />
    <link rel="preload" as="fetch" crossorigin href="/assets/content/pack.json" />
    <style>
      @font-face {
        font-family: SourceSans3-Regular;
        src: url(/fonts/SourceSans3-Regular.ttf);
      }
      @font-face {
        font-family: SourceSans3-SemiBold;
        src: url(/fonts/SourceSans3-SemiBold.ttf);
      }
      @font-face {
        font-family: NotoSansSC-Regular;
        src: url(/fonts/NotoSansSC-Regular.ttf);
      }
      @font-face {
        font-family: NotoSansSC-Medium;
        src: url(/fonts/NotoSansSC-Medium.ttf);
      }
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #0f1c47;
      }
      /* A sideways swipe on a card must not go back in the browser's history. */
      #root * {
        touch-action: pan-y pinch-zoom;
      }
      [data-testid='prompt'],
      [data-testid='card-english'] {
        text-wrap: balance;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/index.web.tsx"></script>
  </body>
</html>
