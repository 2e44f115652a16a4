/**
 * Makes Skia draw on 2D canvases. Chromium keeps 16 WebGL contexts and silently
 * blanks older ones, and a dashboard can have more gauges than that.
 *
 * These are the CanvasKit calls of Skia's web view. Check them on an upgrade.
 */
export function drawWithoutWebGL(canvasKit) {
  canvasKit.GetWebGLContext = canvas => canvas.getContext('2d');
  canvasKit.MakeWebGLContext = ({ canvas }) => ({
    canvas,
    delete() {},
    releaseResourcesAndAbandonContext() {},
  });
  canvasKit.deleteContext = () => {};
  canvasKit.MakeOnScreenGLSurface = ({ canvas }) => {
    const surface = canvasKit.MakeSWCanvasSurface(canvas);
    // dispose() frees the pixels too, and then calls the inherited delete().
    surface.delete = () => {
      delete surface.delete;
      surface.dispose();
    };
    return surface;
  };
}
