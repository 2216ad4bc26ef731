<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fernwell</title>
  <link rel="icon" href="/logo.svg" />
  <style>
    @font-face {
      font-family: Manrope-Medium;
      src: url(/fonts/Manrope-Medium.ttf);
    }
    @font-face {
      font-family: Manrope-Bold;
      src: url(/fonts/Manrope-Bold.ttf);
    }
    @font-face {
      font-family: Manrope-ExtraBold;
      src: url(/fonts/Manrope-ExtraBold.ttf);
    }
    @font-face {
      font-family: MaterialDesignIcons;
      src: url(/fonts/MaterialDesignIcons.ttf);
    }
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
    * {
      scrollbar-width: none;
    }
    textarea {
      field-sizing: content;
    }
  </style>
  <div id="root"></div>
  <script src="/dev/index.bundle?platform=web&dev=true"></script>
</html>
